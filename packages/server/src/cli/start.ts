import { isPrivateServer, setupCode } from '../accounts/sign-up';
import { readConfig } from '../runtime/config';
import { messageOf } from '../runtime/operator-error';
import { type Server, startServer } from '../runtime/start-server';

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

export async function start(): Promise<void> {
  const config = readConfig();
  const starting = startServer(config);
  stopOnSignal(starting);
  const { services } = await starting;
  console.log(`Haulyard is running at ${services.publicUrl}`);
  if (!config.openSignUp) {
    console.log(
      `Set-up code for a new company${isPrivateServer(config) ? ', when signing up through a proxy' : ''}: ${setupCode(services)}`,
    );
  }
  console.error(`Data is kept in ${config.dataFolder}. Press Ctrl-C to stop.`);
}
