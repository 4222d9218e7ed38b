import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from '../../services/PdfView.js';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: jest.fn(() => null) }));

function renderPdfView() {
  const props = {
    uri: 'file:///notice.pdf',
    onLoad: jest.fn(),
    onError: jest.fn(),
    onPasswordError: jest.fn(),
  };
  Pdf.mockClear();
  const { rerender } = render(<PdfView {...props} />);
  return { props, rerender, nativeProps: Pdf.mock.lastCall[0] };
}

test('the native page count reaches onLoad', () => {
  const { props, nativeProps } = renderPdfView();

  nativeProps.onLoadComplete(12);

  expect(props.onLoad).toHaveBeenCalledWith(12);
});

test('the native password error calls only onPasswordError', () => {
  const { props, nativeProps } = renderPdfView();

  nativeProps.onError(new Error('Password required or incorrect password.'));

  expect(props.onPasswordError).toHaveBeenCalled();
  expect(props.onError).not.toHaveBeenCalled();
});

test('any other native error calls onError', () => {
  const { props, nativeProps } = renderPdfView();
  const error = new Error('Load pdf failed.');

  nativeProps.onError(error);

  expect(props.onError).toHaveBeenCalledWith(error);
});

test('unchanged props do not reach the native view again', () => {
  const { props, rerender } = renderPdfView();

  rerender(<PdfView {...props} />);

  expect(Pdf).toHaveBeenCalledTimes(1);
});
