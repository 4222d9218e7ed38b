import { useState } from 'react';
import { useServices } from '../providers/ServicesContext.js';

/** Returns the id of `record`, or for a new record an id that is stable across repeated saves. */
export function useRecordId(record) {
  const { crypto } = useServices();
  const [newId] = useState(crypto.createId);
  return record?.id ?? newId;
}
