import { ImageManipulator } from 'expo-image-manipulator';
import { images } from '../../services/images.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const URI = 'file:///cache/photo.heic';

function mockSourceImage(sourceSize) {
  let size = sourceSize;
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/page.jpg', ...size }));
  const releaseImage = jest.fn();
  const context = {
    rotate: jest.fn(() => (size = { width: size.height, height: size.width })),
    crop: jest.fn(({ width, height }) => (size = { width, height })),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: releaseImage })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, saveAsync, releaseImage };
}

test('a HEIC photo is saved as JPEG', async () => {
  const { saveAsync } = mockSourceImage({ width: 600, height: 800 });

  await images.encodeJpeg(URI, { maxLongEdge: 2200 });

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a small image is not enlarged', async () => {
  const { context } = mockSourceImage({ width: 600, height: 800 });

  await images.encodeJpeg(URI, { maxLongEdge: 2200 });

  expect(context.resize).not.toHaveBeenCalled();
});

test('the long edge is measured after rotation', async () => {
  const { context } = mockSourceImage({ width: 3024, height: 4032 });

  await images.encodeJpeg(URI, { maxLongEdge: 2200, rotation: 90 });

  expect(context.resize).toHaveBeenCalledWith({ width: 2200 });
});

test('a crop of an image with odd dimensions stays inside it', async () => {
  const { context } = mockSourceImage({ width: 101, height: 201 });
  const cropRect = { left: 0.5, top: 0.5, right: 1, bottom: 1 };

  await images.encodeJpeg(URI, { maxLongEdge: 2200, cropRect });

  expect(context.crop).toHaveBeenCalledWith({ originX: 51, originY: 101, width: 50, height: 100 });
});

test('every native object is released after a failure', async () => {
  const { context, saveAsync, releaseImage } = mockSourceImage({ width: 3024, height: 4032 });
  saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(images.encodeJpeg(URI, { maxLongEdge: 2200 })).rejects.toThrow('ENOSPC');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(releaseImage).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});
