import { createContext } from 'react';

/** Names the screen or dialog that a form is in. */
export const UnsavedScope = createContext('app');

export interface Draft {
  scope: string;
  isDirty: () => boolean;
}

const drafts = new Set<Draft>();

export function watchDraft(draft: Draft): () => void {
  drafts.add(draft);
  return () => drafts.delete(draft);
}

/** Whether closing `scope`, or without one the whole app, would lose something typed. */
export function hasUnsaved(scope?: string): boolean {
  return [...drafts].some((draft) => (!scope || draft.scope === scope) && draft.isDirty());
}

export function abandonDrafts(scope?: string): void {
  for (const draft of drafts) if (!scope || draft.scope === scope) drafts.delete(draft);
}
