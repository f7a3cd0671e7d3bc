// JavaScript, because Node 20 cannot start a worker thread from a TypeScript file under Vitest.
import { parentPort, workerData } from 'node:worker_threads';
import { getDocumentProxy } from 'unpdf';

/** @type {{ bytes: Uint8Array, maxPageCount: number }} */
const { bytes, maxPageCount } = workerData;

try {
  const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
  // Opening a document reads only its catalog; this also checks the page tree.
  await pdf.getPage(1);

  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, maxPageCount); pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    pageTexts.push(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''));
  }
  parentPort?.postMessage({ status: 'readable', text: pageTexts.join('\n') });
} catch (error) {
  const needsPassword = error instanceof Error && error.name === 'PasswordException';
  parentPort?.postMessage({ status: needsPassword ? 'passwordProtected' : 'unreadable' });
}
