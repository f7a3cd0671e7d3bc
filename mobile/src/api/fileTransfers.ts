import type { AxiosInstance, AxiosResponseTransformer } from 'axios';
import type { PickedFile } from '../services/filePicker';

/** A 5 MB file needs about 2 minutes at 350 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;
const MIN_ERROR_STATUS = 400;

/** `onProgress` receives a fraction from 0 to 1. */
export async function uploadFile<Result>(
  api: AxiosInstance,
  path: string,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  const form = new FormData();
  // React Native percent-encodes the part's own file name, so the name also travels as text.
  form.append('fileName', file.name);
  form.append('file', file.uploadPart);

  const { data } = await api.putForm<Result>(path, form, {
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return data;
}

const parseErrorBody: AxiosResponseTransformer = (body: ArrayBuffer, headers, status = 0) => {
  const isJsonError = status >= MIN_ERROR_STATUS && String(headers['content-type']).includes('json');
  return isJsonError ? JSON.parse(new TextDecoder().decode(body)) : body;
};

export async function downloadBytes(
  api: AxiosInstance,
  path: string,
  params?: object,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await api.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  });
  return new Uint8Array(data);
}
