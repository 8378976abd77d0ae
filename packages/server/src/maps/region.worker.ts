import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { type ImportOptions, importRegion } from '@haulyard/geo/region/import-region';
import { messageOf } from '../runtime/operator-error';
import { saveUploadState } from './upload-state';

const [options] = (await once(process, 'message')) as [ImportOptions];
let saved = '';
try {
  await importRegion({
    ...options,
    onProgress(step, share) {
      if (saved === step + share.toFixed(2)) return;
      saved = step + share.toFixed(2);
      saveUploadState(options.mapsFolder, { state: 'building', step, share });
    },
  });
  saveUploadState(options.mapsFolder, { state: 'done' });
} catch (error) {
  saveUploadState(options.mapsFolder, { state: 'failed', reason: messageOf(error) });
}
await rm(options.source);
process.exit();
