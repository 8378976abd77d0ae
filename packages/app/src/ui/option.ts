export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line. */
  detail?: string;
  count?: number;
}

/** Options from a table of names, such as `ROLE_NAMES`, or from a list of words. */
export function optionsOf<Value extends string>(
  names: Partial<Record<Value, string>> | readonly Value[],
): Option<Value>[] {
  const pairs = Array.isArray(names) ? names.map((name) => [name, name]) : Object.entries(names);
  return pairs.map(([value, label]) => ({ value, label }));
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
