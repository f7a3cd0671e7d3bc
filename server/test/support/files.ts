import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { storageDirectory } from './test-server.js';

/** Lays `columns` of text side by side on one page. The other options are PDFKit's, such as `userPassword`. */
export function createPdf({ columns = ['Java developer'], ...options } = {}) {
  const document = new PDFDocument(options);
  columns.forEach((text, index) => document.text(text, 50 + index * 260, 50, { width: 240 }));
  document.end();
  return buffer(document);
}

/** Returns a sharp pipeline of one colour, for the caller to encode. */
export function createImage({ width = 64, height = 64, background = 'white' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Appends spaces, which PDF and image decoders ignore. */
export function padFile(bytes, byteCount) {
  return Buffer.concat([bytes, Buffer.alloc(byteCount - bytes.length, ' ')]);
}

export async function uploadResume(
  seeker,
  { bytes = undefined, filename = 'resume.pdf', contentType = undefined, fields = {} } = {},
) {
  const file = bytes ?? (await createPdf());
  return seeker.client.put('/profile/resume').attach('file', file, { filename, contentType }).field(fields);
}

export async function uploadPhoto(seeker, bytes = undefined) {
  const file = bytes ?? (await createImage().jpeg().toBuffer());
  return seeker.client.put('/profile/photo').attach('file', file, 'photo.jpg');
}

export async function listStoredFiles() {
  const entries = existsSync(storageDirectory)
    ? await readdir(storageDirectory, { recursive: true, withFileTypes: true })
    : [];
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
