import differenceBy from 'lodash/differenceBy.js';
import { useEffect, useState } from 'react';

/** Sets the form's `caseId` to a case that joins `cases` after the first render. */
export function useSelectAddedCase({ setValue }, cases) {
  const [initialCases] = useState(cases);
  const addedCaseId = differenceBy(cases, initialCases, 'id').at(-1)?.id;

  useEffect(() => {
    if (addedCaseId) {
      setValue('caseId', addedCaseId, { shouldValidate: true });
    }
  }, [addedCaseId, setValue]);
}
