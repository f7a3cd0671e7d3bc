import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { type FilePicker, PhotoAccessDeniedError, type PickedFile } from '../filePicker';

/** 640 × 640 pixels of 4 bytes are 1.6 MB, so even an incompressible PNG stays below the 2 MB limit. */
const MAX_IMAGE_SIZE_PIXELS = 640;
const JPEG_QUALITY = 0.9;

export const nativeFilePicker: FilePicker = {
  async pickPdf() {
    const type = 'application/pdf';
    const asset = (await getDocumentAsync({ type })).assets?.[0];
    return asset ? { ...createPickedFile(asset.uri, asset.name, type), sizeBytes: asset.size } : null;
  },

  async pickImage() {
    // The system picker needs no permission, but a device policy can still refuse it.
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch((error: unknown) => {
      const isDenied = error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
      throw isDenied ? new PhotoAccessDeniedError(error.message) : error;
    });
    const asset = result.assets?.[0];
    return asset ? resizeImage(asset) : null;
  },

  async getPendingImage() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? resizeImage(asset) : null;
  },
};

async function resizeImage({ uri, width, height, mimeType }: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_IMAGE_SIZE_PIXELS) {
    context.resize(width > height ? { width: MAX_IMAGE_SIZE_PIXELS } : { height: MAX_IMAGE_SIZE_PIXELS });
  }

  // A PNG stays a PNG, so that a logo keeps its transparency.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return createPickedFile(savedImage.uri, `image.${format}`, `image/${format}`);
}

function createPickedFile(uri: string, name: string, type: string): PickedFile {
  return { name, uri, uploadPart: { uri, name, type } };
}
