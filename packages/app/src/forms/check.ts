import { fieldErrors } from '@haulyard/core/contract/errors';
import { getBy, setBy } from '@tanstack/react-form';
import type { z } from 'zod';

export type Errors = Record<string, string>;
export type Checked<Input> = { input: Input; errors?: undefined } | { errors: Errors };

const isBlank = (value: unknown): boolean => value == null || value === '';

/** `lines.0.qty`, as errors name a field, to `lines[0].qty`, as forms do. */
export function fieldName(dotted: string): string {
  return dotted.replace(/\.(\d+)/g, '[$1]');
}

/**
 * Checks what was typed. A field left blank is sent as whichever of '', null and nothing the schema takes, except that
 * one which the person cleared is never left out, since that would silently keep its old value.
 */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  typed: unknown,
  initial: unknown,
): Checked<z.input<Schema>> {
  const errorsIn = (input: unknown): Errors => {
    const { error } = schema.safeParse(input);
    return error ? fieldErrors(error) : {};
  };

  let input = typed;
  const errors: Errors = {};
  for (const [path, message] of Object.entries(errorsIn(typed))) {
    const name = fieldName(path);
    if (!path || !isBlank(getBy(typed, name))) continue;
    const blanks = isBlank(getBy(initial, name)) ? ['', null, undefined] : ['', null];
    const accepted = blanks
      .map((blank) => setBy(input, name, blank))
      .find((attempt) => !(path in errorsIn(attempt)));
    if (accepted) input = accepted;
    else errors[path] = /^(Invalid|Too small)/.test(message) ? 'Fill this in' : message;
  }

  const left = Object.entries(errorsIn(input));
  if (left.length === 0) return { input: input as z.input<Schema> };
  return {
    errors: Object.fromEntries(left.map(([path, message]) => [fieldName(path), errors[path] ?? message])),
  };
}

/** Whether an error at `path` belongs beside the field `name`, as `site.lat` does beside `site`. */
export function belongsTo(name: string, path: string): boolean {
  return path === name || path.startsWith(`${name}.`) || path.startsWith(`${name}[`);
}
