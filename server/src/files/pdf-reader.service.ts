import { Worker } from 'node:worker_threads';
import { BadRequestException, Injectable, ServiceUnavailableException } from '@nestjs/common';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

const PARSE_TIMEOUT_MS = 5_000;
const MAX_HEAP_MB = 128;
/** Bounds the memory held by files that wait for the parser. */
const MAX_PENDING_FILE_COUNT = 30;

type ParseResult = { status: 'readable'; text: string } | { status: 'passwordProtected' | 'unreadable' };

const FAILURE_MESSAGES = {
  passwordProtected: 'This PDF needs a password, so please upload a copy without one.',
  unreadable: 'This PDF could not be opened, so please export it again.',
};

/** Parses one PDF at a time in a worker thread, because a damaged file can block or crash the parser. */
@Injectable()
export class PdfReaderService {
  private readonly limitConcurrency = pLimit(1);

  /** Throws a 400 with the reason when the PDF cannot be opened. */
  async extractText(bytes: Uint8Array): Promise<string> {
    if (this.limitConcurrency.pendingCount >= MAX_PENDING_FILE_COUNT) {
      throw new ServiceUnavailableException('We are reading many résumés just now.');
    }

    const result = await this.limitConcurrency(() => runWorker(bytes));
    if (result.status !== 'readable') {
      throw new BadRequestException(FAILURE_MESSAGES[result.status]);
    }
    return result.text;
  }
}

async function runWorker(bytes: Uint8Array): Promise<ParseResult> {
  const worker = new Worker(new URL('./pdf-reader.worker.js', import.meta.url), {
    // A copy, because a Buffer can be a view of a larger, shared allocation.
    workerData: { bytes: new Uint8Array(bytes) },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  const result = new Promise<ParseResult>((resolve, reject) => {
    worker.once('message', resolve).on('error', reject);
  });

  try {
    return await pTimeout(result, { milliseconds: PARSE_TIMEOUT_MS });
  } catch {
    return { status: 'unreadable' };
  } finally {
    await worker.terminate();
  }
}
