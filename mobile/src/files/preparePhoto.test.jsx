import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { pickDocuments } from './filePickers';
import { preparePhoto } from './preparePhoto';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const CAMERA_ASSET = { uri: 'file:///original', fileName: 'IMG_1.HEIC', mimeType: 'image/heic' };

function mockNextImage(size) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///saved.${format}` }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return context;
}

test('a camera photo becomes a JPEG of 1,600 px on its short side', async () => {
  const context = mockNextImage({ width: 3000, height: 4000 });
  expect(await preparePhoto(CAMERA_ASSET)).toMatchObject({ uri: 'file:///saved.jpeg', name: 'IMG_1.jpg' });
  expect(context.resize).toHaveBeenCalledWith({ width: 1600, height: 2133 });
});

test('a PNG is left for the server to convert, so that its transparent pixels do not turn black', async () => {
  mockNextImage({ width: 800, height: 600 });
  const asset = { uri: 'file:///original', fileName: 'logo.png', mimeType: 'image/png' };
  expect(await preparePhoto(asset)).toMatchObject({
    uri: 'file:///saved.png',
    type: 'image/png',
    isPhoto: true,
  });
});

test('an unreadable photo does not fail the one queued after it', async () => {
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error('Corrupt image')),
  });
  mockNextImage({ width: 800, height: 600 });
  expect(await Promise.allSettled([preparePhoto(CAMERA_ASSET), preparePhoto(CAMERA_ASSET)])).toMatchObject([
    { reason: { code: 'unreadablePhoto' } },
    { value: { name: 'IMG_1.jpg' } },
  ]);
});

test('a camera photo that is picked as a file is encoded again, which drops its location', async () => {
  mockNextImage({ width: 800, height: 600 });
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...CAMERA_ASSET, name: 'IMG_1.HEIC' }] });
  expect(await pickDocuments(9)).toMatchObject([{ uri: 'file:///saved.jpeg', name: 'IMG_1.jpg' }]);
});
