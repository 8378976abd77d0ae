// The haulyard command in a checkout, where data is kept beside the code.
import { join } from 'node:path';
import { build, HEADLESS, install, root } from './prepare.mjs';

install();
build(['start', 'demo'].includes(process.argv[2]) ? undefined : HEADLESS);
process.env.HAULYARD_DATA ||= join(root, 'data');
await import('../packages/server/dist/haulyard.js');
