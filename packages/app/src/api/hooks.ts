import type { Me } from '@haulyard/core/accounts/api';
import { dateIn } from '@haulyard/core/calendar/dates';
import { type Format, formatFor } from '@haulyard/core/company/format';
import { useEffect, useState } from 'react';
import { useSession } from './session';

/** The signed-in user and their company. Only for screens that need sign-in. */
export function useMe(): Me {
  const { me } = useSession();
  if (!me) throw new Error('useMe() was called while signed out');
  return me;
}

export function useFormat(): Format {
  return formatFor(useMe().company);
}

/** The time, renewed every `everyMs`. */
export function useNow(everyMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** The company's calendar date, which moves on at its midnight. */
export function useToday(): string {
  return dateIn(useMe().company.timezone, useNow(60_000));
}

/** `value`, once it has stopped changing: for searching as someone types. */
export function useDebounced<Value>(value: Value, ms = 150): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}
