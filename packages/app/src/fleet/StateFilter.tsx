import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../ui';
import { type LiveTruck, STATES } from './markers';

interface Props {
  trucks: readonly LiveTruck[];
  value: string | undefined;
  onChange: (state: string | undefined) => void;
}

/** How many trucks are in each state. It is the map's legend too. */
export function StateFilter({ trucks, value, onChange }: Props): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: 8 }}>
      {Object.entries(STATES).map(([state, look]) => (
        <Chip
          key={state}
          {...look}
          count={trucks.filter((truck) => truck.state === state).length}
          selected={state === value}
          onPress={() => onChange(state === value ? undefined : state)}
        />
      ))}
    </ScrollView>
  );
}
