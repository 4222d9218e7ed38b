import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions.js';
import { useExistingPaths } from '../../hooks/documents/useExistingPaths.js';
import { useOwnerName } from '../../hooks/documents/useOwnerName.js';
import { useShareDocument } from '../../hooks/documents/useShareDocument.js';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { SPACE } from '../../lib/design/metrics.js';
import { PDF_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { Banner } from '../ui/Banner.js';
import { DeleteButton } from '../ui/DeleteButton.js';
import { ProgressDialog } from '../ui/ProgressDialog.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Screen } from '../ui/Screen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { DocumentMenu } from './DocumentMenu.js';
import { DocumentStatus } from './DocumentStatus.js';
import { PageGallery } from './PageGallery.js';
import { PdfContent } from './PdfContent.js';
import { ViewerMessage } from './ViewerMessage.js';

function DocumentContent({ documentRecord }) {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const { deleteRecord } = useDocumentActions(documentRecord);
  const paths = useExistingPaths(documentRecord);

  if (paths.length === 0) {
    return (
      <ViewerMessage
        icon="alert-triangle"
        tone="warning"
        title={t('documents.missing.title')}
        message={t('documents.missing.message')}
      >
        <DeleteButton
          title={t('documents.delete.action')}
          question={t('documents.delete.question')}
          onDelete={deleteRecord}
        />
      </ViewerMessage>
    );
  }
  if (documentRecord.mime === PDF_MIME_TYPE) {
    return <PdfContent key={documentRecord.filePath} documentRecord={documentRecord} />;
  }
  const missingPageCount = documentRecord.pagePaths.length - paths.length;
  return (
    <>
      {missingPageCount > 0 && (
        <View style={[pageStyle, styles.banner]}>
          <Banner
            tone="warning"
            icon="alert-triangle"
            message={t('documents.missing.pages', { count: missingPageCount })}
          />
        </View>
      )}
      <PageGallery key={paths.join()} paths={paths} />
    </>
  );
}

export function DocumentViewer({ documentRecord }) {
  const { t } = useTranslation();
  const ownerName = useOwnerName(documentRecord);
  const { isPreparing, progress, shareDocument } = useShareDocument(documentRecord);

  return (
    <Screen>
      <StackHeader
        title={documentRecord.name}
        subtitle={joinDetails([t(`documents.types.${documentRecord.type}`), ownerName])}
      >
        <RoundButton
          icon="share"
          label={t('documents.actions.share')}
          isDisabled={isPreparing}
          onPress={shareDocument}
        />
        <DocumentMenu documentRecord={documentRecord} />
      </StackHeader>
      <DocumentStatus documentRecord={documentRecord} />
      <DocumentContent documentRecord={documentRecord} />
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: SPACE.sm } });
