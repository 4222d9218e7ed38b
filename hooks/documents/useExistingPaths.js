import { useEffect, useState } from 'react';
import { listExistingFiles } from '../../lib/documents/documentFiles.js';
import { listContentPaths } from '../../lib/documents/documentPaths.js';
import { useServices } from '../../providers/ServicesContext.js';

/** Returns the content paths of `documentRecord`, without those found to have no file. */
export function useExistingPaths(documentRecord) {
  const { files, logger } = useServices();
  const [missingPaths, setMissingPaths] = useState([]);

  useEffect(() => {
    async function findMissingPaths() {
      const existingFiles = await listExistingFiles(files, documentRecord);
      const existingPaths = new Set(existingFiles.map(({ path }) => path));
      setMissingPaths(listContentPaths(documentRecord).filter((path) => !existingPaths.has(path)));
    }
    findMissingPaths().catch(logger.logError);
  }, [documentRecord, files, logger]);

  return listContentPaths(documentRecord).filter((path) => !missingPaths.includes(path));
}
