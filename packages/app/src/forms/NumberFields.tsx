import { formatFor } from '@haulyard/core/company/format';
import { toDecimal } from '@haulyard/core/money/money';
import { type ReactNode, useState } from 'react';
import { useSession } from '../api/session';
import { readDecimal, readInteger, readMoney } from './numbers';
import { TextField, type TextFieldProps } from './TextField';

type Props<In, Out> = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: In | null | undefined;
  onChange: (value: Out) => void;
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
};

interface Reading<Value> {
  read: (typed: string, groupsWithComma: boolean) => Value;
  write: (value: NonNullable<Value>) => string;
  inputMode: 'numeric' | 'decimal';
  /** Replaces the schema's words when the text is no number at all. */
  unreadable?: string;
}

/** Keeps the text as typed for as long as it still stands for the value. */
function ParsedField<Value>({
  value,
  onChange,
  read,
  write,
  inputMode,
  signed,
  unreadable,
  ...field
}: Props<Value, Value> & Reading<Value>): ReactNode {
  const company = useSession().me?.company;
  const groupsWithComma = !company || formatFor(company).number(10_000).includes(',');
  const [typed, setTyped] = useState<string | null>(null);
  const standsForValue = typed !== null && Object.is(read(typed, groupsWithComma), value);
  const written = value == null || Number.isNaN(value) ? '' : write(value);
  return (
    <TextField
      {...field}
      error={field.error && Number.isNaN(value) ? unreadable : field.error}
      value={standsForValue ? typed : written}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text, groupsWithComma));
      }}
      input={{ ...(signed ? { keyboardType: 'numbers-and-punctuation' } : { inputMode }), ...field.input }}
    />
  );
}

export function IntegerField(props: Props<number, number | null>): ReactNode {
  return (
    <ParsedField<number | null>
      {...props}
      read={readInteger}
      write={String}
      inputMode="numeric"
      unreadable="Enter a whole number"
    />
  );
}

/** An exact quantity, kept as text. */
export function DecimalField(props: Props<string, string>): ReactNode {
  return <ParsedField<string> {...props} read={readDecimal} write={String} inputMode="decimal" />;
}

/** An amount in minor units, by default of the company's currency. */
export function MoneyField({
  currency: given,
  ...props
}: Props<number, number | null> & { currency?: string }): ReactNode {
  const company = useSession().me?.company;
  const currency = given ?? company?.currency ?? 'USD';
  const format = formatFor({ country: company?.country ?? 'US', timezone: 'UTC', currency });
  return (
    <ParsedField<number | null>
      prefix={format.money(0).replace(/[\d.,\s]/g, '')}
      {...props}
      read={(typed, groupsWithComma) => readMoney(typed, groupsWithComma, currency)}
      write={(amount) => toDecimal(amount, currency)}
      inputMode="decimal"
      unreadable="Enter an amount"
    />
  );
}
