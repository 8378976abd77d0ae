import type { FastifyInstance } from 'fastify';
import type { Route } from '../http/route';
import type { Job, Schedule } from '../jobs/job';
import type { Services } from './services';

export type Stop = () => Promise<void>;

/** What a feature adds to the server. */
export interface Feature {
  routes?: Route[];
  jobs?: Job<never>[];
  schedules?: Schedule[];
  /** For what the contract cannot say: static files, and pages. */
  plugin?: (app: FastifyInstance, services: Services) => Promise<void>;
  /** For what runs beside HTTP, such as a TCP listener. */
  start?: (services: Services) => Promise<Stop>;
}
