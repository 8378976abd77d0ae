import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { installPackage, TOOLS_FOLDER } from '../../packages/server/src/cli/install-package';
import { freePort } from '../../packages/server/src/database/private-cluster';
import { s3Store } from '../../packages/server/src/files/s3-store';
import { eventually } from '../../packages/server/src/testing/eventually';

const WEED = join(TOOLS_FOLDER, 'seaweedfs/bin/weed');

export const hasSeaweed = () => existsSync(WEED);

export async function offerSeaweed() {
  if (!hasSeaweed())
    await installPackage('SeaweedFS', { conda: 'seaweedfs' }).catch(({ message }) => console.error(message));
  if (!hasSeaweed())
    console.error('The @cluster tests are skipped: they need SeaweedFS, which micromamba installs.');
}

/** A real S3 server on loopback, and the settings that point Haulyard at it. */
export async function startSeaweed(folder: string) {
  await mkdir(folder);
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const name of [`${part}.port`, `${part}.port.grpc`]) ports[name] = await freePort();
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    s3: true,
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 50,
    'volume.minFreeSpace': '100MiB',
  };
  const credentials = { accessKeyId: 'haulyard', secretAccessKey: randomUUID() };
  const weed = spawn(WEED, ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)], {
    cwd: folder,
    stdio: 'ignore',
    env: {
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      TMPDIR: folder,
    },
  });
  const exited = once(weed, 'exit');
  const stop = async () => void (weed.kill('SIGKILL'), await exited);
  const variables = {
    S3_BUCKET: 'haulyard',
    S3_ENDPOINT: `http://127.0.0.1:${ports['s3.port']}`,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  const client = new S3Client({
    endpoint: variables.S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials,
  });
  try {
    await eventually(() => client.send(new CreateBucketCommand({ Bucket: variables.S3_BUCKET })), 90_000);
    // A new master takes its first write at once, and holds the next for some 20 s while it makes its volumes.
    for (const key of ['first', 'second'])
      await eventually(() => s3Store(variables).put(key, Buffer.alloc(100_000)), 60_000);
  } catch (error) {
    await stop();
    throw error;
  }
  return { variables, stop };
}
