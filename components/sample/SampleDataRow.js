import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoadSample } from '../../hooks/sample/useLoadSample.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useToast } from '../../hooks/useToast.js';
import { hasSampleRecords } from '../../lib/sample/loadSample.js';
import { removeSample } from '../../lib/sample/removeSample.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { SwitchRow } from '../ui/SwitchRow.js';

export function SampleDataRow() {
  const { t } = useTranslation();
  const commit = useCommit();
  const showToast = useToast();
  const isLoaded = useRecordsSelector(hasSampleRecords);
  const [startLoading, isLoading] = useLoadSample();
  const [isConfirming, setIsConfirming] = useState(false);

  async function commitRemoval() {
    if (await commit(removeSample)) {
      showToast({ message: t('sample.removed') });
    }
  }

  return (
    <>
      <SwitchRow
        icon="compass"
        title={t('sample.title')}
        subtitle={t('sample.hint')}
        value={isLoaded || isLoading}
        isDisabled={isLoading}
        onChange={(shouldLoad) => (shouldLoad ? startLoading() : setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('sample.removal.title')}
          message={t('sample.removal.message')}
          confirmTitle={t('sample.removal.confirm')}
          onConfirm={commitRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
