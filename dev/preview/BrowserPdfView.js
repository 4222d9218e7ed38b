import { PDFDocument } from '@cantoo/pdf-lib';
import { useEffect } from 'react';
import { View } from 'react-native';

async function countPages(uri, password) {
  const response = await fetch(uri);
  const bytes = await response.arrayBuffer();
  const pdf = await PDFDocument.load(bytes, { password, updateMetadata: false });
  return pdf.getPageCount();
}

/** Checks `password` as the native view does. The browser's viewer then asks for it again. */
export function BrowserPdfView({ uri, password, style, onLoad, onPasswordError, onError }) {
  useEffect(() => {
    countPages(uri, password).then(onLoad, (error) =>
      /password/i.test(error.message) ? onPasswordError() : onError(error),
    );
  }, [onError, onLoad, onPasswordError, password, uri]);

  return (
    <View style={style}>
      <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
