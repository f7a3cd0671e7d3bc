import { randomUUID } from 'node:crypto';
import { BadRequestException } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { UploadLimit } from './file-upload.decorators.js';
import type { NewFile } from './files.service.js';

const STORED_IMAGE_SIZE_PIXELS = 512;
const MAX_INPUT_MEGAPIXELS = 25;
const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/png'];

export const IMAGE_UPLOAD_LIMIT: UploadLimit = {
  maxBytes: 2 * 1024 * 1024,
  message: 'The picture must be a JPG or PNG of 2 MB or less.',
};

// Each image is processed once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Rotates an upload upright, resizes it and drops its metadata. */
export async function createImageFile(upload: Buffer): Promise<NewFile> {
  const fileType = await fileTypeFromBuffer(upload);
  if (!fileType || !ACCEPTED_MIME_TYPES.includes(fileType.mime)) {
    throw new BadRequestException(IMAGE_UPLOAD_LIMIT.message);
  }

  const bytes = await sharp(upload, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1_000_000, failOn: 'error' })
    .autoOrient()
    .resize(STORED_IMAGE_SIZE_PIXELS, STORED_IMAGE_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(() => {
      throw new BadRequestException(`This picture is damaged or larger than ${MAX_INPUT_MEGAPIXELS} megapixels.`);
    });
  return { key: getImageKey(randomUUID()), bytes };
}

export function getImageKey(imageId: string): string {
  return `images/${imageId}.webp`;
}

/** `ImagesController` serves each image at the path that equals its key. */
export function getImageUrl(key: string | null): string | null {
  return key && `/${key}`;
}
