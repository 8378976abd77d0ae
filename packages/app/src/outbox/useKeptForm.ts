import { useEffect, useRef } from 'react';
import type { z } from 'zod';
import { removeRecord, writeRecord } from '../device/records';
import { useRecord } from '../device/useRecord';
import { type Draft, type FormOptions, type FormState, useForm } from '../forms/useForm';
import { currentOwner } from './outbox';

export const DRAFTS = 'draft ';

export interface KeptDraft<Values = unknown> {
  key: string;
  keptAt: number;
  values: Values;
}

/** A form that outlives the app, which a phone may well close to make room for its camera. */
export function useKeptForm<Schema extends z.ZodType>(
  name: string,
  schema: Schema,
  options: FormOptions<z.input<Schema>> & { onSubmit: (input: z.input<Schema>) => Promise<unknown> },
): FormState<Draft<z.input<Schema>>> {
  const key = `${DRAFTS}${currentOwner()} ${name}`;
  const [draft] = useRecord<KeptDraft<Draft<z.input<Schema>>>>(key);
  const edited = useRef(false);
  const form = useForm(schema, {
    ...options,
    values: draft?.values ?? options.values,
    guard: false,
    async onSubmit(input) {
      await options.onSubmit(input);
      edited.current = false;
      await removeRecord(key);
    },
  });
  const { values, dirty } = form;
  useEffect(() => {
    edited.current ||= dirty;
    // Where there is no room, saving says so.
    if (edited.current)
      writeRecord(key, { key, values, keptAt: Date.now() } satisfies KeptDraft).catch(() => {});
  }, [key, values, dirty]);
  return form;
}
