import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Text } from '../ui/Text.js';

function ErrorBanner({ error }) {
  const { t } = useTranslation();
  const message = t(error.messageKey, error.messageValues);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Banner tone="danger" icon="alert-circle" message={message} />;
}

// Cancel comes first, so that a double tap on the button that starts the task does not reach it.
function TaskProgress({ label, percentage, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="secondary"
        title={t('common.cancel')}
        isDisabled={percentage === 100}
        onPress={onCancel}
      />
      <Text variant="strong">{t('backup.progress', { label, percentage })}</Text>
      <ProgressBar label={label} value={percentage} max={100} />
    </>
  );
}

/** A step that runs `task`, a result of `useBackupTask`. Its progress replaces `actions`. */
export function TaskScreen({ header, task, progressLabel, actions, children }) {
  const { error, percentage, cancelTask } = task;
  const footer =
    percentage === null ? (
      actions
    ) : (
      <TaskProgress label={progressLabel} percentage={percentage} onCancel={cancelTask} />
    );

  // A new `key` resets the scroll position, so that the error is in view.
  return (
    <ScrollScreen key={error?.messageKey} header={header} footer={footer}>
      {error && <ErrorBanner error={error} />}
      {children}
    </ScrollScreen>
  );
}
