import type { Hit } from '@haulyard/core/search/api';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Container from 'lucide-react-native/icons/container';
import MapPin from 'lucide-react-native/icons/map-pin';
import Receipt from 'lucide-react-native/icons/receipt';
import User from 'lucide-react-native/icons/user';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { Icon, type IconType, makeStyles, RADIUS, Stack, Text, Touchable, webProps } from '../ui';

const KINDS: Record<Hit['kind'], [string, IconType]> = {
  orders: ['Order', ClipboardList],
  customers: ['Customer', Building],
  contacts: ['Contact', User],
  containers: ['Container', Container],
  invoices: ['Invoice', Receipt],
  tickets: ['Ticket', Weight],
  sites: ['Site', MapPin],
};

/** Only a browser has arrow keys to follow, and a way to follow them. */
const keepInView = (row: unknown): void =>
  (row as Partial<Element> | null)?.scrollIntoView?.({ block: 'nearest' });

interface HitRowProps {
  id: string;
  hit: Hit;
  active: boolean;
  onPress: () => void;
}

export function HitRow({ id, hit, active, onPress }: HitRowProps): ReactNode {
  const styles = useStyles();
  const [kind, icon] = KINDS[hit.kind];
  return (
    <Touchable
      id={id}
      ref={active ? (row) => void keepInView(row) : undefined}
      role="option"
      aria-selected={active}
      {...webProps({ tabIndex: -1 })}
      to={hit.link}
      onPress={onPress}
      style={[styles.row, active && styles.active]}
    >
      <Icon icon={icon} />
      <Stack gap={0} grow>
        <Text weight="medium" lines={1}>
          {hit.title}
        </Text>
        {hit.detail ? (
          <Text variant="caption" muted lines={1}>
            {hit.detail}
          </Text>
        ) : null}
      </Stack>
      <Text variant="caption" muted>
        {kind}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
  active: { backgroundColor: tones.neutral.fill },
}));
