import { parse } from 'stacktrace-parser';
import { z } from 'zod';

const Identifier = z.string().regex(/^[\w$.<> ]{1,100}$/);

const Frame = z.object({
  filename: z.string().regex(/^[\w.-]{1,100}\.(\w?js|tsx?|\w*bundle)$/),
  lineno: z.int().nullable(),
  colno: z.int().nullable(),
  method: Identifier.optional(),
});

/** All that monitoring may know of an error. Its message is left out, since messages quote people's data. */
export const Fault = z.object({
  class: Identifier,
  /** Such as ENOSPC, or PostgreSQL's 23505. */
  code: Identifier.optional(),
  frames: z.array(Frame).max(50),
});
export type Fault = z.infer<typeof Fault>;

export function faultOf(error: unknown): Fault {
  const { name, code, message = '', stack = '' } = Object(error) as Partial<Error & { code: unknown }>;
  const frames = parse(String(stack).replace(message, '')).flatMap(
    ({ file, lineNumber, column, methodName }) =>
      Frame.safeParse({
        filename: file?.split('?')[0]!.split('/').at(-1),
        lineno: lineNumber,
        colno: column,
        method: Identifier.safeParse(methodName).data,
      }).data ?? [],
  );
  return {
    class: Identifier.safeParse(name).data ?? 'Error',
    code: Identifier.safeParse(code).data,
    frames: frames.slice(0, 50),
  };
}
