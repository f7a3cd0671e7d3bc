import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';
import { ConfigurationError } from '../config/configuration-error.js';
import type { Environment } from '../config/environment.js';

const S3_TIMEOUT_MS = 10_000;
/** A hung upload and its clean-up then fail within 40 s, well inside the app's transfer timeout. */
const S3_MAX_ATTEMPT_COUNT = 2;

export async function createDisk(environment: Environment): Promise<Disk> {
  const { S3_BUCKET: bucket, STORAGE_DIRECTORY: storageDirectory = '' } = environment;
  return new Disk(bucket ? createS3Driver(bucket, environment) : await createFileSystemDriver(storageDirectory));
}

function createS3Driver(bucket: string, environment: Environment): S3Driver {
  const { S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = environment;
  return new S3Driver({
    bucket,
    region: environment.S3_REGION,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
    maxAttempts: S3_MAX_ATTEMPT_COUNT,
    requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
    visibility: 'private',
    supportsACL: false,
  });
}

async function createFileSystemDriver(storageDirectory: string): Promise<FSDriver> {
  try {
    await mkdir(storageDirectory, { recursive: true });
    await access(storageDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`STORAGE_DIRECTORY is not a writable directory: ${storageDirectory}`, {
      cause: error,
    });
  }
  return new FSDriver({ location: resolve(storageDirectory), visibility: 'private' });
}
