import { memo } from 'react';
import Pdf from 'react-native-pdf';

// Memoized because Android redraws the document after every prop update.
export const PdfView = memo(function PdfView({ uri, style, onError }) {
  return <Pdf source={{ uri }} trustAllCerts={false} style={style} onError={onError} />;
});
