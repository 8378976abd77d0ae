import { isPrivateServer, setupCode } from '../accounts/sign-up';
import { type Config, readConfig } from '../runtime/config';
import { messageOf, OperatorError } from '../runtime/operator-error';
import { type Server, type ServerOptions, startServer } from '../runtime/start-server';

/** Ctrl-C stops everything, the database too. One that comes during the start takes effect after it. */
export function stopOnSignal(starting: Promise<Pick<Server, 'stop'>>): void {
  let stopping: Promise<void> | undefined;
  const stop = (): void => {
    stopping ??= starting
      .then((server) => server.stop())
      .then(
        () => process.exit(0),
        (error: unknown) => {
          console.error(messageOf(error));
          process.exit(1);
        },
      );
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
}

async function runServer(config: Config, options: ServerOptions): Promise<Server> {
  const starting = startServer(config, options);
  stopOnSignal(starting);
  const server = await starting;
  process.once('uncaughtException', (err) => {
    server.services.log.fatal({ err }, 'The server crashed');
    setTimeout(() => process.exit(1), 10_000);
    void server.stop().finally(() => process.exit(1));
  });
  return server;
}

export async function worker(): Promise<void> {
  const config = readConfig();
  if (!config.databaseUrl || !config.publicUrl)
    throw new OperatorError(
      'A worker needs the DATABASE_URL and PUBLIC_URL of the servers that it works for.',
    );
  await runServer(config, { http: false });
  console.log(`A worker is running for ${config.publicUrl}`);
}

export async function start({ jobs }: { jobs: boolean }): Promise<void> {
  const config = readConfig();
  const { url, services } = await runServer(config, { jobs });
  console.log(`Haulyard is running at ${url}${config.publicUrl ? ` for ${config.publicUrl}` : ''}`);
  if (!config.openSignUp) {
    console.log(
      `Set-up code for a new company${isPrivateServer(config) ? ', when signing up through a proxy' : ''}: ${setupCode(services)}`,
    );
  }
  console.error(`Data is kept in ${config.dataFolder}. Press Ctrl-C to stop.`);
}
