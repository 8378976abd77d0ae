import { isPolled, SOURCE_NAMES, type SourceKind } from '@haulyard/core/fleet/sources';
import { type KeyedSource, type Source, sourcesApi } from '@haulyard/core/fleet/sources-api';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useAction, useFormat, useNow } from '../../api';
import { dotted } from '../../records/lists';
import { Badge, ListRow, Menu, Section, Text } from '../../ui';
import { LongList } from './LongList';
import { ConnectDialog, CredentialsDialog, KeyDialog } from './SourceDialogs';
import { dropsText } from './words';

interface Props {
  title: string;
  /** Shown while none is connected. */
  invitation: string;
  kinds: readonly SourceKind[];
  sources: readonly Source[];
}

/** The connected systems of some kinds: how each is doing, and its key. */
export function Sources({ title, invitation, kinds, sources }: Props): ReactNode {
  const [connecting, setConnecting] = useState<SourceKind>();
  const [rekeying, setRekeying] = useState<Source>();
  const [keyed, setKeyed] = useState<KeyedSource>();
  function finish(source?: KeyedSource): void {
    setConnecting(undefined);
    setRekeying(undefined);
    setKeyed(source);
  }
  const replaceKey = useAction(sourcesApi.replaceKey, {
    confirm: {
      title: 'Replace this key?',
      message: 'The old key stops working at once. Nothing arrives until the other system has the new one.',
      action: 'Replace key',
    },
    onDone: finish,
  });
  const remove = useAction(sourcesApi.remove, { done: 'Disconnected' });
  const disconnect = ({ id, name }: Source): unknown =>
    remove.run(
      { id },
      {
        confirm: {
          title: `Disconnect ${name}?`,
          message: 'Nothing more is taken from it. What it has sent is kept.',
          action: 'Disconnect',
          danger: true,
        },
      },
    );

  const connected = sources.filter(({ kind }) => kinds.includes(kind));
  const choices = kinds.map((kind) => ({ label: SOURCE_NAMES[kind], onPress: () => setConnecting(kind) }));
  return (
    <Section title={title} actions={<Menu kind="plain" icon={Plus} title="Connect" items={choices} />}>
      <LongList
        rows={connected}
        empty={invitation}
        row={(source) => (
          <SourceRow key={source.id} source={source}>
            <Menu
              label={`Actions for ${source.name}`}
              items={[
                {
                  label: 'Replace key',
                  onPress: () =>
                    isPolled(source.kind) ? setRekeying(source) : void replaceKey.run({ id: source.id }),
                },
                { label: 'Disconnect', danger: true, onPress: () => disconnect(source) },
              ]}
            />
          </SourceRow>
        )}
      />
      {connecting && <ConnectDialog kind={connecting} onClose={() => finish()} onDone={finish} />}
      {rekeying && <CredentialsDialog source={rekeying} onClose={() => finish()} onDone={finish} />}
      {keyed?.key && <KeyDialog source={keyed} onClose={() => finish()} />}
    </Section>
  );
}

function SourceRow({ source, children }: { source: Source; children: ReactNode }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const { name, kind, lastDataAt, error, errorAt, accepted } = source;
  const drops = dropsText(source.dropped, format);
  const facts = [
    name !== SOURCE_NAMES[kind] && SOURCE_NAMES[kind],
    lastDataAt
      ? `Last data ${format.ago(lastDataAt, now)} · ${format.number(accepted)} accepted`
      : 'No data yet',
  ];
  return (
    <ListRow
      title={name}
      subtitle={
        <>
          <Text variant="caption" muted>
            {dotted(...facts)}
          </Text>
          {drops ? (
            <Text variant="caption" muted>
              Dropped. {drops}
            </Text>
          ) : null}
          {error && errorAt ? (
            <Text variant="caption" tone="red">
              {error} Last tried {format.ago(errorAt, now)}.
            </Text>
          ) : null}
        </>
      }
      trailing={
        error ? (
          <Badge label="Error" tone="red" />
        ) : lastDataAt ? (
          <Badge label="Connected" tone="green" />
        ) : (
          <Badge label="Waiting" />
        )
      }
      actions={children}
    />
  );
}
