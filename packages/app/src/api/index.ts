export { call, createSubmitter } from './call';
export { connection, useOnline } from './connection';
export { useDebounced, useFormat, useMe, useNow, useToday } from './hooks';
export { newId } from './ids';
export { type Pages, queryKeyOf, useApi, usePages } from './queries';
export { useLive } from './realtime';
export { session, setServer, signOut, startSession, useSession } from './session';
export { refreshed, refreshTopics } from './topics';
export { useAction } from './useAction';
