import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCapture } from '../../hooks/scans/useCapture.js';
import { useSaveDraft } from '../../hooks/scans/useSaveDraft.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { SourceSheet } from '../documents/SourceSheet.js';
import { StoredImage } from '../documents/StoredImage.js';
import { Button } from '../ui/Button.js';
import { Column, layoutStyles, Row } from '../ui/Layout.js';
import { ProgressDialog } from '../ui/ProgressDialog.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { PageStrip } from './PageStrip.js';
import { PageToolbar } from './PageToolbar.js';

function PagePreview({ page, label, isBusy }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.preview}>
      <StoredImage path={page.path} alt={label} contentFit="contain" style={layoutStyles.fill} />
      {isBusy && (
        <ActivityIndicator
          size="large"
          accessibilityLabel={t('documents.progress.document')}
          color={colors.foreground.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Shows page `pageIndex` of `draft` with its tools. Edits of `savedDocument` are saved here. */
export function ReviewStep({ draft, savedDocument, pageIndex, onSelectPage, onCrop, onNext }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const saveAsDocument = useSaveDraft(draft);
  const { isRunning, runTask } = useExclusiveTask();
  const [sourceRequest, setSourceRequest] = useState(null);
  const page = draft.pages[pageIndex];
  const pageLabel = t('documents.pagePosition', {
    pageNumber: pageIndex + 1,
    pageCount: draft.pages.length,
  });

  function showFirstNewPage(updatedDraft) {
    const previousIds = new Set(draft.pages.map(({ id }) => id));
    const newPageIndex = (updatedDraft?.pages ?? []).findIndex(({ id }) => !previousIds.has(id));
    setSourceRequest(null);
    onSelectPage(newPageIndex === -1 ? pageIndex : newPageIndex);
  }

  const { isCapturing, progress, captureFrom } = useCapture({
    draft,
    onCameraDenied: (replacedPageId) => setSourceRequest({ isCameraDenied: true, replacedPageId }),
    onEnd: showFirstNewPage,
  });
  const isBusy = isRunning || isCapturing;

  const header = (
    <StackHeader title={savedDocument?.name ?? t('documents.review.title')} subtitle={pageLabel}>
      <RoundButton
        icon="plus"
        label={t('documents.review.addPages')}
        isDisabled={isBusy}
        onPress={() => setSourceRequest({ isCameraDenied: false })}
      />
    </StackHeader>
  );
  const footer = (
    <Row wraps>
      <Button
        variant="secondary"
        icon="camera"
        title={t('documents.review.scanPage')}
        isDisabled={isBusy}
        style={styles.growing}
        onPress={() => captureFrom('camera')}
      />
      <Button
        title={t(savedDocument ? 'common.save' : 'common.continue')}
        isDisabled={isBusy}
        style={styles.growing}
        onPress={savedDocument ? () => runTask(() => saveAsDocument()) : onNext}
      />
    </Row>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <Column style={styles.growing}>
        <PagePreview page={page} label={pageLabel} isBusy={isRunning} />
        <PageToolbar
          draft={draft}
          pageIndex={pageIndex}
          isDisabled={isBusy}
          runTask={runTask}
          onCrop={onCrop}
          onRetake={() => captureFrom('camera', page.id)}
        />
        {draft.pages.length > 1 && (
          <PageStrip
            draft={draft}
            pageIndex={pageIndex}
            isDisabled={isBusy}
            onSelectPage={onSelectPage}
          />
        )}
      </Column>
      {sourceRequest && !progress && (
        <SourceSheet
          title={t(
            sourceRequest.replacedPageId ? 'documents.review.retake' : 'documents.review.addPages',
          )}
          isCameraDenied={sourceRequest.isCameraDenied}
          onSelect={(source) => captureFrom(source, sourceRequest?.replacedPageId)}
          onClose={() => setSourceRequest(null)}
        />
      )}
      {progress && <ProgressDialog {...progress} />}
    </ScrollScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  growing: { flexGrow: 1 },
  preview: {
    flexGrow: 1,
    minHeight: 200,
    padding: SPACE.md,
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: colors.fill,
  },
}));
