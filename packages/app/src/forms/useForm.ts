import type { Endpoint, InputOf, OutputOf } from '@haulyard/core/contract/endpoint';
import { ApiError } from '@haulyard/core/contract/errors';
import {
  type DeepKeys,
  type DeepValue,
  evaluate,
  getBy,
  useSelector,
  useForm as useTanStackForm,
} from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { createSubmitter } from '../api/call';
import { refreshed } from '../api/topics';
import { toast } from '../ui/toast';
import { belongsTo, check, type Errors, fieldName } from './check';

/** An input while it is being typed: any part may still be missing. */
export type Draft<Input> = Input extends readonly (infer Item)[]
  ? Draft<Item>[]
  : Input extends object
    ? { [Key in keyof Input]?: Draft<Input[Key]> | null }
    : Input;

/** What `form.field(name)` gives, to spread onto a field. */
export interface Binding<Value> {
  name: string;
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface FormControl {
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  /** A failure that belongs to no field on screen. */
  error: string | undefined;
  /** Whether leaving now would lose something typed. */
  hasUnsaved: () => boolean;
  /** A field says that it is on screen, and how to focus it. */
  register: (name: string, focus: () => void) => () => void;
}

export interface FormState<Values> extends FormControl {
  values: Values;
  field: <Name extends DeepKeys<Values>>(name: Name) => Binding<DeepValue<Values, Name>>;
  set: <Name extends DeepKeys<Values>>(name: Name, value: DeepValue<Values, Name>) => void;
  reset: () => void;
}

export interface FormOptions<Input> {
  /** Where it starts, and returns to after a save. It follows changes here until someone types. */
  values: Draft<Input>;
  /** Last changes before the check, such as adding an id. */
  prepare?: (values: Draft<Input>) => Draft<Input>;
  /** False where leaving loses nothing worth a question: sign-in, or a filter. */
  guard?: boolean;
}

/** A form checked by `schema`. An ApiError thrown by `onSubmit` is shown beside the fields that it names. */
export function useForm<Schema extends z.ZodType>(
  schema: Schema,
  options: FormOptions<z.input<Schema>> & { onSubmit: (input: z.input<Schema>) => unknown },
): FormState<Draft<z.input<Schema>>> {
  type Values = Draft<z.input<Schema>>;
  const { values: initial, prepare = (values) => values, guard = true, onSubmit } = options;
  const [fields] = useState(() => new Map<string, () => void>());
  const [refused, setRefused] = useState<Errors>({});
  const [error, setError] = useState<string>();
  const saving = useRef(false);

  function show(errors: Errors, otherwise?: string): void {
    const paths = Object.keys(errors);
    const stray = paths.find((path) => ![...fields.keys()].some((name) => belongsTo(name, path)));
    setError(stray === undefined ? (paths.length > 0 ? undefined : otherwise) : errors[stray]);
    [...fields].find(([name]) => paths.some((path) => belongsTo(name, path)))?.[1]();
  }

  const form = useTanStackForm({
    defaultValues: initial as Record<string, unknown>,
    onSubmit: async ({ value }): Promise<void> => {
      const checked = check(schema, prepare(value as Values), initial);
      setRefused({});
      show(checked.errors ?? {});
      if (checked.errors) return;
      saving.current = true;
      try {
        await onSubmit(checked.input);
        form.reset();
      } catch (failure) {
        const causes = Object.entries((failure instanceof ApiError && failure.fields) || {});
        const errors = Object.fromEntries(causes.map(([path, message]) => [fieldName(path), message]));
        setRefused(errors);
        show(errors, failure instanceof Error ? failure.message : 'Something went wrong. Try again.');
      } finally {
        saving.current = false;
      }
    },
  });
  const state = useSelector(form.store, (current) => current);
  const values = state.values as Values;
  // Errors appear at the first attempt to save, and from then on go as they are fixed.
  const errors = {
    ...refused,
    ...(state.submissionAttempts > 0 && check(schema, prepare(values), initial).errors),
  };
  const isDirty = (): boolean =>
    form.state.isTouched && !evaluate(form.state.values, form.options.defaultValues);

  function set(name: string, value: unknown): void {
    form.setFieldValue(name, value);
    setRefused((before) =>
      Object.fromEntries(Object.entries(before).filter(([path]) => !belongsTo(name, path))),
    );
  }

  const [register] = useState(() => (name: string, focus: () => void) => {
    fields.set(name, focus);
    return (): void => void fields.delete(name);
  });

  return {
    values,
    error,
    set,
    register,
    submitting: state.isSubmitting,
    dirty: isDirty(),
    hasUnsaved: () => guard && !saving.current && isDirty(),
    submit: () => void (form.state.isSubmitting || form.handleSubmit()),
    reset: () => form.reset(),
    field: (name) => ({
      name,
      value: getBy(values, name),
      onChange: (value) => set(name, value),
      error: Object.entries(errors).find(([path]) => belongsTo(name, path))?.[1],
    }),
  };
}

export interface ApiFormOptions<E extends Endpoint> extends FormOptions<InputOf<E>> {
  /** The toast after it is saved. */
  done?: string;
  onDone?: (output: OutputOf<E>, input: InputOf<E>) => unknown;
}

/** A form that is checked by an endpoint's own input and sent to it. */
export function useApiForm<E extends Endpoint>(
  endpoint: E,
  { done, onDone, ...options }: ApiFormOptions<E>,
): FormState<Draft<InputOf<E>>> {
  const [submit] = useState(createSubmitter);
  return useForm<E['input']>(endpoint.input, {
    ...options,
    onSubmit: async (input) => {
      const output = await submit(endpoint, input);
      if (done) toast(done);
      await onDone?.(output, input);
      await refreshed();
    },
  });
}
