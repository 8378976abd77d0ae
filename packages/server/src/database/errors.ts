import type { ApiError } from '@haulyard/core/contract/errors';
import pg from 'pg';

/** For `.catch()`: turns the violation of one named constraint into a refusal that a person understands. */
export function onViolation(constraint: string, refusal: () => ApiError): (error: unknown) => never {
  return (error) => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? refusal() : error;
  };
}

/** The transaction lost to another, and was rolled back whole. */
export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code === '40P01' || error.code === '40001');
}

/** The database is away, full or too slow: nothing is wrong with the request. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return /^(08|40|53|55|57|58)/.test(error.code ?? '');
  const { code = '', message = '' } = error as NodeJS.ErrnoException;
  return (
    /^E(CONN|PIPE|TIMEDOUT|NOSPC)/.test(code) ||
    /Connection terminated|timeout exceeded when trying to connect|not queryable/.test(message)
  );
}
