import { PDFDocument } from '@cantoo/pdf-lib';
import { useEffect } from 'react';
import { View } from 'react-native';

async function openPdf(uri, password) {
  const response = await fetch(uri);
  await PDFDocument.load(await response.arrayBuffer(), { password, updateMetadata: false });
}

/** Checks `password` as the native view does. The browser's viewer then asks for it again. */
export function BrowserPdfView({ uri, password, style, onPasswordError, onError }) {
  useEffect(() => {
    openPdf(uri, password).catch((error) =>
      /password/i.test(error.message) ? onPasswordError() : onError(error),
    );
  }, [onError, onPasswordError, password, uri]);

  return (
    <View style={style}>
      <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
