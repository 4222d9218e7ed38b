import { memo } from 'react';
import Pdf from 'react-native-pdf';

// Both platforms report a missing and an incorrect password with this text, and with no error code.
const PASSWORD_ERROR_TEXT = 'Password required';

// `onLoad` receives the page count.
// Memoized because Android redraws the document after every prop update.
export const PdfView = memo(function PdfView({
  uri,
  password,
  style,
  onLoad,
  onPasswordError,
  onError,
}) {
  function handleError(error) {
    if (error.message?.includes(PASSWORD_ERROR_TEXT)) {
      onPasswordError();
    } else {
      onError(error);
    }
  }

  return (
    <Pdf
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      style={style}
      onLoadComplete={onLoad}
      onError={handleError}
    />
  );
});
