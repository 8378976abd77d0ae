import type { Endpoint, InputOf } from '@haulyard/core/contract/endpoint';
import { evaluate } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { type ApiFormOptions, type Draft, type FormState, useApiForm } from '../forms/useForm';
import { Banner, Button } from '../ui';

export type EditForm<E extends Endpoint> = FormState<Draft<InputOf<E>>> & {
  /** Goes at the top of the form. It shows once someone else has saved the record. */
  changedMeanwhile: ReactNode;
};

type Fields = Record<string, unknown>;

/**
 * A form for a record with a `version`. The server refuses a save over someone else's change, and this lays their
 * change into the form on request, keeping what was typed in the other fields.
 */
export function useEditForm<E extends Endpoint>(endpoint: E, options: ApiFormOptions<E>): EditForm<E> {
  const form = useApiForm(endpoint, options);
  const { values, set } = form as unknown as FormState<Fields>;
  const saved = options.values as Fields;
  const [startedFrom, setStartedFrom] = useState(saved);
  const [caughtUp, setCaughtUp] = useState(false);
  const behind = values.version !== saved.version;
  if (!behind && startedFrom.version !== saved.version) setStartedFrom(saved);

  function catchUp(): void {
    for (const [name, value] of Object.entries(saved))
      if (!evaluate(value, startedFrom[name])) set(name, value);
    setCaughtUp(true);
  }

  return {
    ...form,
    error: caughtUp ? undefined : form.error,
    submit() {
      setCaughtUp(false);
      form.submit();
    },
    changedMeanwhile: behind && form.dirty && !form.submitting && (
      <Banner tone="amber" action={<Button size="small" title="Show their change" onPress={catchUp} />}>
        Someone else has just saved this.
      </Banner>
    ),
  };
}

/** One form for adding a record and, when `values` has its `id`, for editing it. */
export function useRecordForm<E extends Endpoint>(
  api: { create: Endpoint; update: E },
  options: ApiFormOptions<E>,
): EditForm<E> {
  return useEditForm((options.values as Fields).id ? api.update : (api.create as E), options);
}
