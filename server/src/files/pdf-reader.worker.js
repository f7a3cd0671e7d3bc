// JavaScript, because Node 20 cannot start a worker thread from a TypeScript file under Vitest.
import { parentPort, workerData } from 'node:worker_threads';
import { getDocumentProxy } from 'unpdf';

const MAX_PAGE_COUNT = 10;
/** Bounds the time that the main thread spends on the extracted text. */
const MAX_TEXT_LENGTH = 50_000;

/** @type {{ bytes: Uint8Array }} */
const { bytes } = workerData;

try {
  const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
  // Throws for a document without pages, which the loop would accept.
  await pdf.getPage(1);

  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, MAX_PAGE_COUNT); pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    pageTexts.push(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''));
  }
  parentPort?.postMessage({ status: 'readable', text: pageTexts.join('\n').slice(0, MAX_TEXT_LENGTH) });
} catch (error) {
  const needsPassword = error instanceof Error && error.name === 'PasswordException';
  parentPort?.postMessage({ status: needsPassword ? 'passwordProtected' : 'unreadable' });
}
