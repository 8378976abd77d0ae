import { type Fault, faultOf } from '@haulyard/core/operations/fault';
import { type Logger, pino } from 'pino';
import type { Config } from '../runtime/config';
import type { Stop } from '../runtime/feature';
import { messageOf } from '../runtime/operator-error';
import { type Circumstances, openRollbar } from './rollbar';

/** JSON lines on stderr. What is logged as an error (`err`, or the app's `fault`) goes to monitoring too. */
export function openLog(config: Config): { log: Logger; flush: Stop } {
  const { report, flush } = openRollbar(config.variables, (err) =>
    log.warn({ err }, 'Rollbar took no report'),
  );
  const log: Logger = pino(
    {
      level: config.logLevel,
      // An outside service's error can carry the whole request, with its keys.
      serializers: {
        err: (error) => ({ message: messageOf(error), code: error?.code, stack: error?.stack }),
      },
      hooks: {
        logMethod(args, write, level) {
          const logged = args[0] as Circumstances & { err?: unknown; fault?: Fault };
          if (level >= this.levels.values.error!) report(logged.fault ?? faultOf(logged.err), logged);
          write.apply(this, args);
        },
      },
    },
    process.stderr,
  );
  return { log, flush };
}
