import { useQuery, useQueryClient } from '@tanstack/react-query';
import { readRecords, writeRecord } from './records';

/** A small value that is kept on the device where there is room. Undefined until it has been read; null without one. */
export function useRecord<Value>(key: string): [Value | null | undefined, (value: Value) => void] {
  const client = useQueryClient();
  const queryKey = ['record', { key }];
  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await readRecords<Value>(key))[0] ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const keep = (value: Value): void => {
    client.setQueryData(queryKey, value);
    writeRecord(key, value).catch(() => {});
  };
  return [data, keep];
}
