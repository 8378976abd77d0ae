import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { adoptPrivateCluster } from '../database/private-cluster';
import { features } from '../features';
import { createApp } from '../http/create-app';
import { startJobs } from '../jobs/runner';
import { announceProcess } from '../operations/presence';
import type { Config } from './config';
import { lockDataFolder, makeDataFolder } from './data-folder';
import type { Stop } from './feature';
import { openServices, type ServiceOptions } from './open-services';
import { messageOf, OperatorError } from './operator-error';
import type { Services } from './services';
import { createTeardown } from './teardown';

export interface Server {
  /** The address it listens on, which may differ from the public one. */
  url: string;
  services: Services;
  stop: Stop;
}

export interface ServerOptions extends ServiceOptions {
  /** False leaves jobs to another process. */
  jobs?: boolean;
  /** False makes a worker, which runs only jobs. */
  http?: boolean;
}

export async function startServer(config: Config, options: ServerOptions = {}): Promise<Server> {
  const teardown = createTeardown();
  try {
    if (!config.databaseUrl) {
      await makeDataFolder(config.dataFolder);
      teardown.add(await lockDataFolder(config.dataFolder));
      teardown.add(await adoptPrivateCluster(config.dataFolder));
    }
    const services = await openServices(config, teardown, options);
    const presence = await announceProcess(services);
    teardown.add(presence.stop);

    let url = services.publicUrl;
    if (options.http !== false) {
      const app = await createApp(services, features);
      teardown.add(() => app.close());
      url = await listen(app, config);
      services.publicUrl = config.publicUrl ?? url;
      for (const { start } of features) if (start) teardown.add(await start(services));
    }
    if (options.jobs !== false) teardown.add(await startJobs(services, features, presence));
    return { url, services, stop: teardown.run };
  } catch (error) {
    await teardown.run();
    throw error;
  }
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new OperatorError(
        `Port ${port} is in use. Stop what is using it, or choose another, as in PORT=${port + 1}.`,
      );
    }
    throw new OperatorError(
      `Can't listen on ${host}, port ${port}: ${messageOf(error)}. Check HOST and PORT.`,
    );
  }
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${(app.server.address() as AddressInfo).port}`;
}
