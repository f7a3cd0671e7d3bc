export interface PickedFile {
  name: string;
  uri: string;
  /** Undefined when the picker does not report it. */
  sizeBytes?: number;
  /** The value that this platform's `FormData` uploads as a file. */
  uploadPart: Blob | { uri: string; name: string; type: string };
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickPdf(): Promise<PickedFile | null>;
  /** The result is a JPEG or PNG below the upload limit. Rejects with `PhotoAccessDeniedError` after a refusal. */
  pickImage(): Promise<PickedFile | null>;
  /** Returns the image that was chosen while Android had destroyed the app behind the picker. */
  getPendingImage(): Promise<PickedFile | null>;
}

export class PhotoAccessDeniedError extends Error {}
