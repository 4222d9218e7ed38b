import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { useErrorReporter } from '../../hooks/useErrorReporter.js';
import { deleteDocument } from '../../lib/documents/documentOperations.js';
import { PDF_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { shareDocument } from '../../lib/documents/shareDocument.js';
import { useServices } from '../../providers/ServicesContext.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { layoutStyles } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Screen } from '../ui/Screen.js';
import { StackHeader } from '../ui/StackHeader.js';

export function DocumentViewer({ documentRecord }) {
  const { t } = useTranslation();
  const services = useServices();
  const commit = useCommit();
  const reportError = useErrorReporter();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { files, PdfView } = services;
  const uri = files.getUri(documentRecord.filePath);

  return (
    <Screen>
      <StackHeader
        title={documentRecord.name}
        subtitle={t(`documents.types.${documentRecord.type}`)}
      >
        <RoundButton
          icon="share"
          label={t('documents.share')}
          onPress={() => shareDocument(services, documentRecord).catch(reportError)}
        />
        <RoundButton
          icon="trash-2"
          label={t('documents.delete.action')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </StackHeader>
      {documentRecord.mime === PDF_MIME_TYPE ? (
        <PdfView uri={uri} style={layoutStyles.fill} onError={reportError} />
      ) : (
        <Image
          source={{ uri }}
          alt={documentRecord.name}
          cachePolicy="memory"
          contentFit="contain"
          style={layoutStyles.fill}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('documents.delete.question')}
          message={t('common.cannotUndo')}
          confirmTitle={t('common.delete')}
          onConfirm={() => commit(deleteDocument, documentRecord)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
