import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importDocument } from '../../lib/documents/importDocument.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';

/** Imports picked files as documents of `owner`, which is `{ caseId, profileId }`. */
export function useDocumentImport(owner) {
  const { t } = useTranslation();
  const services = useServices();
  const repository = useRepository();
  const reportError = useErrorReporter();
  const [isImporting, setIsImporting] = useState(false);

  async function importFiles(pickedFiles) {
    for (const { uri, name } of pickedFiles) {
      const file = { uri, name: name ?? t('documents.types.photo'), owner };
      await importDocument(services, repository, file).catch(reportError);
    }
  }

  async function importFromPicker(openPicker) {
    setIsImporting(true);
    await openPicker().then(importFiles, reportError);
    setIsImporting(false);
  }

  return {
    isImporting,
    importPhotos: () => importFromPicker(services.pickers.pickPhotos),
    importFile: () => importFromPicker(services.pickers.pickFiles),
  };
}
