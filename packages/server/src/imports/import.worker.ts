import { once } from 'node:events';
import { withServices } from '../runtime/open-services';
import { takeTurn } from './take-turn';
import type { Errand } from './uploads';

const [{ config, now, companyId, turn }] = (await once(process, 'message')) as [Errand];
const clock = { now: () => new Date(now) };
await withServices(config, (services) => takeTurn({ ...services, clock }, companyId, turn));
process.exit();
