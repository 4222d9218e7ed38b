import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTransformPage } from '../../hooks/scans/useTransformPage.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecord } from '../../hooks/useRecords.js';
import { SPACE } from '../../lib/design/metrics.js';
import { rotateLeft, rotateRight } from '../../lib/scans/cropRect.js';
import { deletePage } from '../../lib/scans/scanOperations.js';
import { deleteDraft } from '../../lib/storage/deleteDraft.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

function ToolButton({ icon, title, label = title, isDisabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.tool, isDisabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <Icon name={icon} />
      <Text variant="badge">{title}</Text>
    </Touchable>
  );
}

/** Edits page `pageIndex` of `draft`. `runTask` comes from the screen's `useExclusiveTask`. */
export function PageToolbar({ draft, pageIndex, isDisabled, runTask, onCrop, onRetake }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const page = draft.pages[pageIndex];
  const applyTransform = useTransformPage(draft, page);
  const isSavedScan = useRecord('documents', draft) !== undefined;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isOnlyPage = draft.pages.length === 1;

  return (
    <Row wraps gap="xs">
      <ToolButton
        icon="crop"
        title={t('documents.crop.action')}
        isDisabled={isDisabled}
        onPress={onCrop}
      />
      <ToolButton
        icon="rotate-ccw"
        title={t('documents.review.left')}
        label={t('documents.review.rotateLeft')}
        isDisabled={isDisabled}
        onPress={() => runTask(() => applyTransform(rotateLeft(page)))}
      />
      <ToolButton
        icon="rotate-cw"
        title={t('documents.review.right')}
        label={t('documents.review.rotateRight')}
        isDisabled={isDisabled}
        onPress={() => runTask(() => applyTransform(rotateRight(page)))}
      />
      <ToolButton
        icon="camera"
        title={t('documents.review.retake')}
        isDisabled={isDisabled}
        onPress={onRetake}
      />
      <ToolButton
        icon="trash-2"
        title={t('common.delete')}
        label={t('documents.review.deletePage')}
        isDisabled={isDisabled || (isOnlyPage && isSavedScan)}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('documents.review.deleteQuestion', { pageNumber: pageIndex + 1 })}
          message={t(
            isOnlyPage ? 'documents.review.deleteOnlyPage' : 'documents.review.deleteMessage',
          )}
          confirmTitle={t('common.delete')}
          onConfirm={() =>
            commit(isOnlyPage ? deleteDraft : deletePage, { ...draft, pageId: page.id })
          }
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs },
  disabled: { opacity: 0.35 },
});
