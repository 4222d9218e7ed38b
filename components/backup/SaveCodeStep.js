import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Checkbox } from '../ui/Checkbox.js';
import { layoutStyles } from '../ui/Layout.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { RecoveryCodeCard } from './RecoveryCodeCard.js';

export function SaveCodeStep({ recoveryCode, onConfirm }) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);

  return (
    <ScrollScreen
      header={<StackHeader title={t('backup.code.saveTitle')} />}
      footer={
        <Button
          title={t('common.continue')}
          isDisabled={!isSaved}
          onPress={() => onConfirm(recoveryCode)}
        />
      }
    >
      <Text>{t('backup.code.saveMessage')}</Text>
      <RecoveryCodeCard recoveryCode={recoveryCode} />
      <Banner tone="warning" icon="alert-triangle" message={t('backup.code.warning')} />
      <Checkbox
        label={t('backup.code.confirmation')}
        isChecked={isSaved}
        onPress={() => setIsSaved(!isSaved)}
      >
        <Text style={layoutStyles.fill}>{t('backup.code.confirmation')}</Text>
      </Checkbox>
    </ScrollScreen>
  );
}
