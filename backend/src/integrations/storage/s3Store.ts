import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { UPLOAD_URL_LIFETIME_SECONDS, type ObjectStore } from './objectStore';

const REDIRECT_LIFETIME_SECONDS = 300;
const CONNECTION_TIMEOUT_MS = 5000;
const REQUEST_TIMEOUT_MS = 20_000;
const DELETE_BATCH_SIZE = 10;

export interface S3Settings {
  bucket: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Store(
  { bucket, endpoint, region, accessKeyId, secretAccessKey }: S3Settings,
  timeoutMs = REQUEST_TIMEOUT_MS,
): ObjectStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // By default a presigned PUT carries the checksum of an empty body, which no real upload matches.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: timeoutMs,
      throwOnRequestTimeout: true,
      // requestTimeout ends at the response headers, so only this detects a stalled body.
      socketTimeout: timeoutMs,
    },
  });

  return {
    async createUploadTarget(key, { contentType, byteLength }) {
      const command = new PutObjectCommand({
        Bucket: bucket,
        Key: key,
        ContentType: contentType,
        ContentLength: byteLength,
        IfNoneMatch: '*',
      });
      const url = await getSignedUrl(client, command, {
        expiresIn: UPLOAD_URL_LIFETIME_SECONDS,
        signableHeaders: new Set(['content-type', 'content-length']),
      });
      return { url, headers: { 'Content-Type': contentType, 'If-None-Match': '*' } };
    },
    async putObject(key, bytes, contentType) {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: bytes, ContentType: contentType }),
      );
    },
    async getObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async sendObject(key, response) {
      const command = new GetObjectCommand({ Bucket: bucket, Key: key });
      response.redirect(await getSignedUrl(client, command, { expiresIn: REDIRECT_LIFETIME_SECONDS }));
    },
    // DeleteObjects is not portable: the SDK sends it with a CRC32, and some S3 servers require Content-MD5.
    async deleteObjects(keys) {
      for (let startIndex = 0; startIndex < keys.length; startIndex += DELETE_BATCH_SIZE) {
        const batchKeys = keys.slice(startIndex, startIndex + DELETE_BATCH_SIZE);
        await Promise.all(
          batchKeys.map((key) => client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }))),
        );
      }
    },
    async listKeys(prefix) {
      const keys: string[] = [];
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: prefix })) {
        keys.push(...(page.Contents ?? []).flatMap((object) => object.Key ?? []));
      }
      return keys;
    },
  };
}
