import type { Page } from '@playwright/test';
import { createPdf } from '../../server/dev/create-pdf.js';

export interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function createResume(name = 'resume.pdf'): Promise<UploadFile> {
  const buffer = await createPdf('Backend engineer. Skills: Java, AWS, Docker, Kafka, PostgreSQL and Redis.');
  return { name, mimeType: 'application/pdf', buffer };
}

/** Any JPEG serves as a photo, and a screenshot needs no image library. */
export async function createPhoto(page: Page): Promise<UploadFile> {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await page.screenshot({ type: 'jpeg' }) };
}
