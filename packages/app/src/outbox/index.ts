export { KeptPhoto } from './KeptPhoto';
export { enqueue, keepPhoto, ownOutbox, useCommands, usePending } from './outbox';
