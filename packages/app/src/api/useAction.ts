import type { CallOptions } from '@haulyard/core/contract/client';
import type { Endpoint, InputOf, OutputOf } from '@haulyard/core/contract/endpoint';
import type { ApiError } from '@haulyard/core/contract/errors';
import { useState } from 'react';
import { confirm, type Question } from '../ui/ask';
import { toast, toastError } from '../ui/toast';
import { createSubmitter } from './call';

export interface ActionOptions<E extends Endpoint> {
  /** Asked first. */
  confirm?: Question;
  /** The toast after it succeeds. */
  done?: string;
  onDone?: (output: OutputOf<E>) => void;
  /** Replaces the toast that shows a failure. */
  onError?: (error: ApiError) => void;
}

export interface Action<E extends Endpoint> {
  /** Never throws: it gives undefined when the write failed or was not confirmed. */
  run: (input: InputOf<E>, options?: ActionOptions<E> & CallOptions) => Promise<OutputOf<E> | undefined>;
  pending: boolean;
}

/** A write behind a button. */
export function useAction<E extends Endpoint>(endpoint: E, defaults: ActionOptions<E> = {}): Action<E> {
  const [submit] = useState(createSubmitter);
  const [running, setRunning] = useState(0);

  const run: Action<E>['run'] = async (input, options) => {
    const {
      confirm: question,
      done,
      onDone,
      onError = toastError,
      ...callOptions
    } = { ...defaults, ...options };
    if (question && !(await confirm(question))) return undefined;
    setRunning((count) => count + 1);
    try {
      const output = await submit(endpoint, input, callOptions);
      if (done) toast(done);
      onDone?.(output);
      return output;
    } catch (error) {
      onError(error as ApiError);
      return undefined;
    } finally {
      setRunning((count) => count - 1);
    }
  };
  return { run, pending: running > 0 };
}
