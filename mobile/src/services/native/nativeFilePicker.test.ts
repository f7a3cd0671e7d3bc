import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { PhotoAccessDeniedError } from '../filePicker';
import { nativeFilePicker } from './nativeFilePicker';

const mockResize = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `file:///cache/resized.${format}` }) }),
    }),
  },
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

function createImageResult(fields = {}) {
  return { assets: [{ uri: 'file:///cache/original', width: 300, height: 300, mimeType: 'image/jpeg', ...fields }] };
}

describe('pickPdf', () => {
  it('returns null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await nativeFilePicker.pickPdf()).toBeNull();
  });

  it('reports the size', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1.pdf', name: 'Asha.pdf', size: 1_024 }] });

    expect((await nativeFilePicker.pickPdf()).sizeBytes).toBe(1_024);
  });

  it('keeps a file name in Devanagari', async () => {
    const asset = { uri: 'file:///cache/1.pdf', name: 'रिज़्यूमे (1).PDF' };
    getDocumentAsync.mockResolvedValue({ assets: [asset] });

    expect(await nativeFilePicker.pickPdf()).toEqual({ ...asset, uploadPart: { ...asset, type: 'application/pdf' } });
  });
});

describe('pickImage', () => {
  it('returns null when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await nativeFilePicker.pickImage()).toBeNull();
  });

  it.each([
    [4000, 3000, [{ width: 640 }]],
    [3000, 4000, [{ height: 640 }]],
    [640, 200, []],
  ])('limits the longer side of %d × %d pixels to 640', async (width, height, expectedSizes) => {
    launchImageLibraryAsync.mockResolvedValue(createImageResult({ width, height }));

    await nativeFilePicker.pickImage();

    expect(mockResize.mock.calls.flat()).toEqual(expectedSizes);
  });

  it.each([
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('uploads %s as %s', async (mimeType, expectedType) => {
    launchImageLibraryAsync.mockResolvedValue(createImageResult({ mimeType }));

    expect((await nativeFilePicker.pickImage()).uploadPart.type).toBe(expectedType);
  });

  it('rejects with PhotoAccessDeniedError when access is refused', async () => {
    launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

    await expect(nativeFilePicker.pickImage()).rejects.toThrow(PhotoAccessDeniedError);
  });
});

describe('getPendingImage', () => {
  it('returns the image that was chosen while the activity was destroyed', async () => {
    getPendingResultAsync.mockResolvedValue(createImageResult());

    expect((await nativeFilePicker.getPendingImage()).uri).toBe('file:///cache/resized.jpeg');
  });

  it.each([null, CANCELLED_RESULT, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])('returns null for %j', async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await nativeFilePicker.getPendingImage()).toBeNull();
  });
});
