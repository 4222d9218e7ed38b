import { View } from 'react-native';

export function BrowserPdfView({ uri, style }) {
  return (
    <View style={style}>
      <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
