import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { z } from 'zod';
import { readVariables, type Variables } from '../runtime/config';
import type { FileStore } from './file-store';

const Key = z.string('is needed beside S3_BUCKET');
const Settings = z.object({
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: Key,
  S3_SECRET_ACCESS_KEY: Key,
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url('must be an address like https://s3.example.com').optional(),
});

export function s3Store(variables: Variables): FileStore {
  const settings = readVariables(Settings, variables);
  const Bucket = settings.S3_BUCKET;
  const client = new S3Client({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: Boolean(settings.S3_ENDPOINT),
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
  return {
    put: async (Key, Body) => void (await client.send(new PutObjectCommand({ Bucket, Key, Body }))),
    async get(Key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
      return Buffer.from(await Body!.transformToByteArray());
    },
    remove: async (Key) => void (await client.send(new DeleteObjectCommand({ Bucket, Key }))),
  };
}
