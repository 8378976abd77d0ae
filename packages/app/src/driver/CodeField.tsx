import type { ReactNode } from 'react';
import { ScanButton } from '../device/ScanButton';
import { TextField } from '../forms';
import type { TextFieldProps } from '../forms/TextField';
import { Button, Row } from '../ui';
import { useBigInput } from './useBigInput';

const SUGGESTED = 3;

/** A container's number: scanned, picked from `codes`, or typed, which narrows them. */
export function CodeField({ codes, ...field }: TextFieldProps & { codes: readonly string[] }): ReactNode {
  const input = useBigInput();
  const typed = field.value?.trim().toUpperCase() ?? '';
  const narrowing = codes.includes(typed) ? '' : typed;
  const suggested = codes.filter((code) => code !== typed && code.includes(narrowing)).slice(0, SUGGESTED);
  return (
    <TextField
      {...field}
      kind="code"
      input={{ ...input, autoCapitalize: 'characters' }}
      below={
        <Row wrap style={{ marginTop: 4 }}>
          <ScanButton
            size="gloved"
            aria-label={`Scan ${field.label.toLowerCase()}`}
            onScan={field.onChange}
          />
          {suggested.map((code) => (
            <Button key={code} size="gloved" title={code} onPress={() => field.onChange(code)} />
          ))}
        </Row>
      }
    />
  );
}
