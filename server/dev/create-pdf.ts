import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export async function createPdf(text: string, options?: PDFKit.PDFDocumentOptions): Promise<Buffer> {
  const pdf = new PDFDocument(options);
  pdf.text(text).end();
  return buffer(pdf);
}
