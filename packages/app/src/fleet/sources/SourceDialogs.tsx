import {
  type Credentials,
  SOURCE_NAMES,
  type SourceKind,
  type SourceSettings,
} from '@haulyard/core/fleet/sources';
import { type KeyedSource, type Source, sourcesApi } from '@haulyard/core/fleet/sources-api';
import type { ReactNode } from 'react';
import { CopyField } from '../../files';
import {
  type Binding,
  ChoiceField,
  FormDialog,
  PasswordField,
  SelectField,
  TextField,
  useApiForm,
} from '../../forms';
import { Banner, Button, Dialog, optionsOf, Text } from '../../ui';
import { SET_UP } from './words';

const BLANK = {
  apiKey: '',
  region: 'us',
  database: '',
  userName: '',
  password: '',
  speedUnit: 'knots',
} as const;
const SPEED_UNITS = optionsOf<string>({
  knots: 'Knots (Traccar Client)',
  metersPerSecond: 'Metres a second (OsmAnd)',
  kph: 'km/h',
  mph: 'mph',
});

interface Closing {
  onClose: () => void;
  onDone: (source: KeyedSource) => void;
}

function SettingsFields({
  kind,
  field,
}: {
  kind: SourceKind;
  field: (name: keyof typeof BLANK) => unknown;
}): ReactNode {
  const bind = field as (name: keyof typeof BLANK) => Binding<string>;
  if (kind === 'osmand')
    return <SelectField label="Speed is sent in" options={SPEED_UNITS} {...bind('speedUnit')} />;
  if (kind === 'geotab') {
    return (
      <>
        <TextField label="Database" kind="code" {...bind('database')} />
        <TextField label="User name" kind="email" hint={SET_UP.geotab} {...bind('userName')} />
        <PasswordField isNew label="Password" {...bind('password')} />
      </>
    );
  }
  if (kind !== 'samsara' && kind !== 'motive') return null;
  return (
    <>
      <TextField label="API key" kind="code" hint={SET_UP[kind]} {...bind('apiKey')} />
      {kind === 'samsara' && (
        <ChoiceField
          label="Region"
          options={optionsOf<string>({ us: 'Americas', eu: 'Europe' })}
          {...bind('region')}
        />
      )}
    </>
  );
}

export function ConnectDialog({ kind, onClose, onDone }: Closing & { kind: SourceKind }): ReactNode {
  const form = useApiForm(sourcesApi.add, {
    values: { name: SOURCE_NAMES[kind], settings: { kind, ...BLANK } as SourceSettings },
    onDone,
  });
  return (
    <FormDialog title={SOURCE_NAMES[kind]} form={form} submit="Connect" onClose={onClose}>
      <TextField label="Name" autoFocus {...form.field('name')} />
      <SettingsFields kind={kind} field={(name) => form.field(`settings.${name}`)} />
    </FormDialog>
  );
}

export function CredentialsDialog({
  source: { id, kind, name },
  onClose,
  onDone,
}: Closing & { source: Source }): ReactNode {
  const form = useApiForm(sourcesApi.replaceKey, {
    values: { id, credentials: { kind, ...BLANK } as Credentials },
    done: 'Key replaced',
    onDone,
  });
  return (
    <FormDialog title={`New key for ${name}`} form={form} submit="Replace key" onClose={onClose}>
      <SettingsFields
        kind={kind}
        field={(field) => form.field(`credentials.${field as Exclude<typeof field, 'speedUnit'>}`)}
      />
    </FormDialog>
  );
}

/** The key in the form that the other system's settings take. */
function credentialOf({ kind, key }: KeyedSource): { label: string; value: string } {
  if (kind === 'traccar') return { label: 'Header', value: `Authorization: Bearer ${key}` };
  if (kind === 'thingsStack' || kind === 'chirpStack')
    return { label: 'Header value', value: `Bearer ${key}` };
  return { label: 'Key', value: key! };
}

export function KeyDialog({ source, onClose }: { source: KeyedSource; onClose: () => void }): ReactNode {
  return (
    <Dialog
      title={`Set up ${source.name}`}
      width={560}
      onClose={onClose}
      footer={<Button kind="main" title="Done" onPress={onClose} />}
    >
      <Text>{SET_UP[source.kind]}</Text>
      <CopyField label="Address" value={source.url!} />
      {source.kind !== 'osmand' && <CopyField {...credentialOf(source)} />}
      <Banner tone="amber">Copy it now. The key is shown only this once.</Banner>
    </Dialog>
  );
}
