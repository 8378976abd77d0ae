import { createStore } from '../store';
import { abandonDrafts, hasUnsaved } from './unsaved';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead, such as "Delete truck". */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export const openQuestion = createStore<(Question & { answer: (yes: boolean) => void }) | null>(null);

export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      openQuestion.set(null);
      resolve(yes);
    };
    openQuestion.set({ ...question, answer });
  });
}

/** Leaves at once, unless that would lose something typed: then it asks first. */
export function leaveSafely(scope: string | undefined, leave: () => void): void {
  if (!hasUnsaved(scope)) return leave();
  const question = {
    title: 'Discard your changes?',
    message: "What you typed hasn't been saved.",
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  };
  void confirm(question).then((yes) => {
    if (!yes) return;
    abandonDrafts(scope);
    leave();
  });
}
