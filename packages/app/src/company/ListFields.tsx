import { DEFAULT_MATERIALS, Size } from '@haulyard/core/company/company';
import { text } from '@haulyard/core/contract/fields';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { type FieldProps, FormDialog, IntegerField, TextField, useForm } from '../forms';
import { ChipsField, sizeOptions } from '../records/fields';
import { Button, optionsOf } from '../ui';

const USUAL_SIZES = [10, 15, 20, 30, 40];

interface ListProps<Value> extends FieldProps {
  value: Value[] | null | undefined;
  onChange: (value: Value[]) => void;
  /** Stays in view when it is turned off, so that it can be turned on again. */
  saved?: Value[];
}

interface AnotherProps<Value> {
  onAdd: (value: Value) => void;
  onClose: () => void;
}

/** The last chip, which asks for a choice that is not among the others. */
function Another<Value>({
  title,
  Ask,
  onAdd,
}: {
  title: string;
  Ask: (props: AnotherProps<Value>) => ReactNode;
  onAdd: (value: Value) => void;
}): ReactNode {
  const [asking, setAsking] = useState(false);
  const add = (value: Value): void => {
    onAdd(value);
    setAsking(false);
  };
  return (
    <>
      <Button kind="quiet" size="small" icon={Plus} title={title} onPress={() => setAsking(true)} />
      {asking && <Ask onAdd={add} onClose={() => setAsking(false)} />}
    </>
  );
}

const ascending = (sizes: number[]): number[] => [...new Set(sizes)].sort((a, b) => a - b);

export function SizesField({ saved = [], ...field }: ListProps<number>): ReactNode {
  const chosen = field.value ?? [];
  return (
    <ChipsField {...field} options={sizeOptions(ascending([...USUAL_SIZES, ...saved, ...chosen]))}>
      <Another
        title="Another size"
        Ask={AskSize}
        onAdd={(size) => field.onChange(ascending([...chosen, size]))}
      />
    </ChipsField>
  );
}

const NewSize = z.object({ size: Size });

function AskSize({ onAdd, onClose }: AnotherProps<number>): ReactNode {
  const form = useForm(NewSize, { values: {}, guard: false, onSubmit: ({ size }) => onAdd(size) });
  return (
    <FormDialog width={360} title="Another size" form={form} submit="Add" onClose={onClose}>
      <IntegerField label="Cubic yards" autoFocus suffix="yd" {...form.field('size')} />
    </FormDialog>
  );
}

export function MaterialsField({ saved = [], ...field }: ListProps<string>): ReactNode {
  const chosen = field.value ?? [];
  const all = [...new Set([...saved, ...DEFAULT_MATERIALS, ...chosen])];
  const known = (typed: string): string =>
    all.find((one) => one.toLowerCase() === typed.toLowerCase()) ?? typed;
  return (
    <ChipsField {...field} options={optionsOf(all)}>
      <Another
        title="Another material"
        Ask={AskMaterial}
        onAdd={(material) => field.onChange([...new Set([...chosen, known(material)])])}
      />
    </ChipsField>
  );
}

const NewMaterial = z.object({ name: text(60) });

function AskMaterial({ onAdd, onClose }: AnotherProps<string>): ReactNode {
  const form = useForm(NewMaterial, {
    values: { name: '' },
    guard: false,
    onSubmit: ({ name }) => onAdd(name.trim()),
  });
  return (
    <FormDialog width={360} title="Another material" form={form} submit="Add" onClose={onClose}>
      <TextField label="Name" autoFocus {...form.field('name')} />
    </FormDialog>
  );
}
