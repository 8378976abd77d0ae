import { Client } from 'rollbar-react-native';

// Babel writes the token in at build time.
declare const process: { env: { ROLLBAR_CLIENT_TOKEN?: string } };
const accessToken = process.env.ROLLBAR_CLIENT_TOKEN;

// It is here for crashes in native code alone, which JavaScript never sees.
const nativeCrashes = accessToken ? new Client({ accessToken, captureUncaught: false }) : undefined;

const LAST_WORDS_MS = 2000;

/** Rollbar's native side takes no fields but a person's, so `whose` (the company and role) stands as that id. */
export function watchUncaught(report: (error: unknown) => Promise<void>, whose: string): () => void {
  nativeCrashes?.setPerson(whose);
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    void report(error);
    setTimeout(() => crash(error, fatal), LAST_WORDS_MS);
  });
  return () => ErrorUtils.setGlobalHandler(crash);
}
