import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { type mapsApi, MAX_REGION_BYTES } from '@haulyard/core/maps/api';
import type { ImportOptions } from '@haulyard/geo/region/import-region';
import type { Exchange } from '../http/route';
import { workerScript } from '../paths';
import { mapsFolderIn } from './maps';
import { saveUploadState, uploadState } from './upload-state';

/** Stores the file and starts its import, in a process whose time and memory the server does not share. */
export async function uploadRegion(
  { services, request }: Exchange,
  { name, clip }: ParsedInputOf<typeof mapsApi.upload>,
): Promise<void> {
  const mapsFolder = mapsFolderIn(services.config.dataFolder);
  if (uploadState(mapsFolder)?.state === 'building')
    throw conflict('A map is being built. Wait for it to finish.');
  if (!(Number(request.headers['content-length']) <= MAX_REGION_BYTES))
    throw invalid(
      'file',
      'Send a file of at most 1 GB, with its length. Add a larger one from the command line.',
    );

  await mkdir(mapsFolder, { recursive: true });
  const source = join(mapsFolder, `building-${randomUUID()}.osm.pbf`);
  try {
    await pipeline(request.raw, createWriteStream(source));
  } catch (error) {
    await rm(source, { force: true });
    throw error;
  }
  const child = fork(workerScript('region'), { execArgv: [] });
  saveUploadState(mapsFolder, { state: 'building', step: 'read', share: 0 }, child.pid);
  child.send({ source, mapsFolder, name, clip } satisfies ImportOptions);
}
