import { text } from '@haulyard/core/contract/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../api';
import { ScanButton } from '../device/ScanButton';
import { Form, SubmitButton, TextField, useForm } from '../forms';
import { useParams } from '../navigation';
import { Link } from '../ui';
import { Doorway } from './Doorway';
import { connectTo } from './server-address';

const Address = z.object({ address: text(500) });

/** A link may suggest `?address=`, but only the person's own tap changes the server. */
export function ServerScreen(): ReactNode {
  const { server } = useSession();
  const suggested = useParams().address;
  const form = useForm(Address, {
    values: { address: suggested ?? server },
    guard: false,
    onSubmit: ({ address }) => connectTo(address),
  });
  return (
    <Doorway
      title="Connect to your hauler"
      lead="Enter the address that your office gave you, or paste your invite link."
      links={server ? <Link to="/sign-in">Back to sign in</Link> : null}
    >
      <Form form={form}>
        <TextField
          label="Server address"
          kind="url"
          placeholder="dispatch.example.com"
          {...form.field('address')}
        />
        <SubmitButton form={form} title="Connect" />
        <ScanButton title="Scan your invite" onScan={(link) => form.set('address', link)} />
      </Form>
    </Doorway>
  );
}
