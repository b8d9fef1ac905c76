import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { PhotoStore } from './photoStore.types';

interface S3Options {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT_MS = 10_000;
/** A failed upload then deletes its files, and must still be answered within the app's 15 seconds. */
const DELETION_TIMEOUT_MS = 3_000;

/** One deadline covers the SDK's retries and the download of the body. */
function createRequestOptions(timeoutMs = TIMEOUT_MS): { abortSignal: AbortSignal } {
  return { abortSignal: AbortSignal.timeout(timeoutMs) };
}

export function createS3PhotoStore(options: S3Options): PhotoStore {
  const { endpoint, bucket, region, accessKeyId, secretAccessKey } = options;
  const s3 = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted stores have no DNS name for each bucket.
    forcePathStyle: true,
  });

  return {
    async writeFile(key, data) {
      await s3.putObject({ Bucket: bucket, Key: key, Body: data }, createRequestOptions());
    },
    async readFile(key) {
      try {
        const { Body } = await s3.getObject({ Bucket: bucket, Key: key }, createRequestOptions());
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async deleteFile(key) {
      await s3.deleteObject(
        { Bucket: bucket, Key: key },
        createRequestOptions(DELETION_TIMEOUT_MS),
      );
    },
  };
}
