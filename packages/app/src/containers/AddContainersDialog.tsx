import { Size } from '@haulyard/core/company/company';
import { count } from '@haulyard/core/company/format';
import { ContainerCode, containersApi } from '@haulyard/core/containers/api';
import { codeRange } from '@haulyard/core/containers/codes';
import { invalid } from '@haulyard/core/contract/errors';
import { optionalText } from '@haulyard/core/contract/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { call, useApi, useMe, useToday } from '../api';
import { type Draft, FormDialog, IntegerField, SelectField, TextField, useApiForm, useForm } from '../forms';
import { sizeOptions } from '../records/fields';
import { Banner, Columns, Text, toast } from '../ui';

const Range = z.object({ size: Size, first: ContainerCode, last: optionalText(30) });

const tidy = (code?: string | null): string => (code ?? '').trim().toUpperCase();
const rangeOf = ({ first, last }: Draft<z.infer<typeof Range>>): ReturnType<typeof codeRange> =>
  codeRange(tidy(first), tidy(last));

const NO_SIZES = <Banner tone="amber">There are no sizes yet. An admin adds them under Settings.</Banner>;

export function AddContainersDialog({
  footer,
  onClose,
}: {
  footer?: ReactNode;
  onClose: () => void;
}): ReactNode {
  const { sizes } = useMe().company;
  const form = useForm(Range, {
    values: { size: sizes.length === 1 ? sizes[0] : null, first: '', last: '' },
    async onSubmit(range) {
      const { codes, problem } = rangeOf(range);
      if (problem) throw invalid('last', problem);
      await call(containersApi.add, { size: range.size, codes });
      toast(`${count(codes.length, 'container')} added`);
      onClose();
    },
  });
  const { codes } = rangeOf(form.values);
  return (
    <FormDialog
      title="Add containers"
      form={form}
      footer={footer}
      submit={codes.length > 1 ? `Add ${codes.length} containers` : 'Add container'}
      onClose={onClose}
    >
      {sizes.length === 0 && NO_SIZES}
      <SelectField label="Size" options={sizeOptions(sizes)} {...form.field('size')} />
      <Columns>
        <TextField label="First number" kind="code" placeholder="2001" {...form.field('first')} />
        <TextField label="Last number" optional kind="code" placeholder="2024" {...form.field('last')} />
      </Columns>
      <Text muted>
        As painted on them. Letters and leading zeros are kept, so R-001 to R-050 works. They start in the
        yard.
      </Text>
    </FormDialog>
  );
}

/** For a hauler whose containers carry no numbers. */
export function CountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { sizes } = useMe().company;
  const stock = useApi(containersApi.availability, { date: useToday() }).data;
  const form = useApiForm(containersApi.setOwned, {
    values: {
      counts: sizes.map((size) => ({ size, owned: stock?.find((row) => row.size === size)?.owned })),
    },
    done: 'Counts saved',
    onDone: onClose,
  });
  return (
    <FormDialog title="How many containers do you have?" form={form} submit="Save counts" onClose={onClose}>
      {sizes.length === 0 && NO_SIZES}
      <Text muted>
        Count all that are fit for use, in the yard or out. The order form then shows how many are free.
      </Text>
      <Columns min={96}>
        {sizes.map((size, at) => (
          <IntegerField key={size} label={`${size} yd`} {...form.field(`counts[${at}].owned`)} />
        ))}
      </Columns>
    </FormDialog>
  );
}
