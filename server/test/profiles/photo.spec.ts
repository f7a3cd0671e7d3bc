import { Disk } from 'flydrive';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createClient, createNewSeeker } from '../support/factories.js';
import { createImage, createPdf, listStoredFiles, padFile, uploadPhoto } from '../support/files.js';
import { runQueuedTasks } from '../support/tasks.js';
import { application } from '../support/test-server.js';

const LIMIT_MESSAGE = 'The picture must be a JPG or PNG of 2 MB or less.';
const DAMAGED_MESSAGE = 'This picture is damaged or larger than 25 megapixels.';
const jpegBytes = await createImage().jpeg().toBuffer();

async function downloadPhoto(seeker) {
  const { body: profile } = await seeker.client.get('/profile');
  const response = await createClient().get(profile.photoUrl).expect(200).expect('Content-Type', 'image/webp');
  return sharp(response.body);
}

async function createSeekerWithPhoto(bytes = jpegBytes) {
  const seeker = await createNewSeeker();
  const { body } = await uploadPhoto(seeker, bytes);
  return { ...seeker, photoUrl: body.photoUrl };
}

describe('PUT /profile/photo', () => {
  it.each([
    ['a JPG of exactly 2,097,152 bytes', () => padFile(jpegBytes, 2_097_152)],
    ['a PNG named .jpg', () => createImage().png().toBuffer()],
  ])('stores %s under a random key', async (_description, createBytes) => {
    const seeker = await createSeekerWithPhoto(await createBytes());

    expect(seeker.photoUrl).toMatch(/^\/images\/[\da-f-]{36}\.webp$/);
    expect(seeker.photoUrl).not.toContain(seeker.id);
  });

  it.each([
    ['a JPG of 2,097,153 bytes', 413, LIMIT_MESSAGE, () => padFile(jpegBytes, 2_097_153)],
    ['a GIF', 400, LIMIT_MESSAGE, () => createImage().gif().toBuffer()],
    ['an SVG', 400, LIMIT_MESSAGE, () => Buffer.from('<svg width="1" height="1"/>')],
    ['a PDF', 400, LIMIT_MESSAGE, () => createPdf()],
    ['a truncated JPG', 400, DAMAGED_MESSAGE, () => jpegBytes.subarray(0, 150)],
    [
      'a small PNG of 36 megapixels',
      400,
      DAMAGED_MESSAGE,
      () => createImage({ width: 6000, height: 6000 }).png().toBuffer(),
    ],
  ])('refuses %s and keeps the previous photo', async (_description, statusCode, message, createBytes) => {
    const seeker = await createSeekerWithPhoto();

    const response = await uploadPhoto(seeker, await createBytes());

    expect(response.body).toEqual({ statusCode, message });
    expect((await seeker.client.get('/profile')).body.photoUrl).toBe(seeker.photoUrl);
  });

  it('rotates the photo by its EXIF orientation', async () => {
    const leftHalfBlack = createImage({ width: 40, height: 40 }).extend({ left: 40, background: 'black' });
    const seeker = await createSeekerWithPhoto(await leftHalfBlack.withMetadata({ orientation: 6 }).jpeg().toBuffer());

    const photo = await downloadPhoto(seeker);

    const { data: pixels, info } = await photo.greyscale().threshold().raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 40, height: 80, channels: 1 });
    expect({ topRight: pixels.at(39), bottomLeft: pixels.at(-40) }).toEqual({ topRight: 0, bottomLeft: 255 });
  });

  it('resizes the photo and strips its metadata', async () => {
    const image = createImage({ width: 2000, height: 1000 }).withExif({ IFD3: { GPSLatitude: '18/1 31/1 0/1' } });

    const photo = await downloadPhoto(await createSeekerWithPhoto(await image.jpeg().toBuffer()));

    const { width, height, exif } = await photo.metadata();
    expect({ width, height, exif }).toEqual({ width: 512, height: 256, exif: undefined });
  });

  it('deletes the photo that it replaces', async () => {
    const seeker = await createSeekerWithPhoto();

    await uploadPhoto(seeker);
    await runQueuedTasks();

    await createClient().get(seeker.photoUrl).expect(404).expect('Cache-Control', 'no-store');
    expect(await listStoredFiles()).toHaveLength(1);
  });

  it('returns 503 and keeps the previous photo when storage fails', async () => {
    const seeker = await createSeekerWithPhoto();
    vi.spyOn(application.get(Disk), 'put').mockRejectedValue(new Error('Storage is offline'));

    const response = await uploadPhoto(seeker);
    await runQueuedTasks();

    expect(response.status).toBe(503);
    await createClient().get(seeker.photoUrl).expect(200);
  });
});

describe('DELETE /profile/photo', () => {
  it('removes the reference and the stored file', async () => {
    const seeker = await createSeekerWithPhoto();

    const response = await seeker.client.delete('/profile/photo');
    await runQueuedTasks();

    expect(response.body.photoUrl).toBeNull();
    expect(await listStoredFiles()).toEqual([]);
  });
});
