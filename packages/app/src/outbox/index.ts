export { KeptPhoto } from './KeptPhoto';
export {
  callAs,
  currentOwner,
  enqueue,
  keepDrawing,
  keepPhoto,
  ownOutbox,
  useCommands,
  usePending,
} from './outbox';
