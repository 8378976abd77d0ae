import { containersApi } from '@haulyard/core/containers/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { addContainers } from './add-containers';

export const containers: Feature = { routes: [route(containersApi.add, addContainers)] };
