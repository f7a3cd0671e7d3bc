import type { FilePicker, PickedFile } from '../../src/services/filePicker';
import { nativeFilePicker } from '../../src/services/native/nativeFilePicker';

/** Expo's pickers work in a browser, but its `FormData` uploads only a `Blob`. */
export const browserFilePicker: FilePicker = {
  pickPdf: async () => convertToBlob(await nativeFilePicker.pickPdf()),
  pickImage: async () => convertToBlob(await nativeFilePicker.pickImage()),
  getPendingImage: async () => null,
};

async function convertToBlob(file: PickedFile | null): Promise<PickedFile | null> {
  return file && { ...file, uploadPart: await (await fetch(file.uri)).blob() };
}
