import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { Client, S3Error } from 'minio';
import type { PhotoStore } from './photo-store';

export interface S3Settings {
  endpoint: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
  region: string;
}

/** Photos in an existing bucket of an S3-compatible store, which every API process can reach. */
export function createS3PhotoStore(
  { endpoint, bucket, accessKey, secretKey, region }: S3Settings,
  timeoutMs: number,
): PhotoStore {
  const { hostname, port, protocol } = new URL(endpoint);
  const { request } = protocol === 'https:' ? https : http;
  const requestInTime = (options: http.RequestOptions, onReply: () => void): http.ClientRequest =>
    request({ ...options, signal: AbortSignal.timeout(timeoutMs) }, onReply);
  const client = new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL: protocol === 'https:',
    accessKey,
    secretKey,
    region,
    transport: { request: requestInTime as typeof http.request },
  });

  return {
    async put(key, bytes) {
      await client.putObject(bucket, key, Buffer.from(bytes));
    },

    async get(key) {
      try {
        return await buffer(await client.getObject(bucket, key));
      } catch (error) {
        if (error instanceof S3Error && error.code === 'NoSuchKey') return null;
        throw error;
      }
    },

    remove: (key) => client.removeObject(bucket, key),
  };
}
