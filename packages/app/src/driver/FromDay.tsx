import type { Stop } from '@haulyard/core/driver/day';
import RouteOff from 'lucide-react-native/icons/route-off';
import { type ReactNode, useState } from 'react';
import { useParams } from '../navigation';
import { Button, Empty, Page, QueryView } from '../ui';
import { type OwnDay, useDay } from './useDay';

interface Props<Part> {
  title: string;
  find: (day: OwnDay) => Part | undefined;
  missing: string;
  /** A form stays open on what it began with. Work that was done is reported, whatever dispatch has just changed. */
  hold?: boolean;
  children: (part: Part) => ReactNode;
}

/** A page about one part of the day, or the reason why there is none. */
export function FromDay<Part>({ title, find, missing, hold, children }: Props<Part>): ReactNode {
  const query = useDay();
  const found = query.data && find(query.data);
  const [held, setHeld] = useState<Part>();
  if (hold && found && !held) setHeld(found);
  const part = found ?? held;
  if (part) return children(part);
  return (
    <Page title={title}>
      <QueryView query={query}>
        {() => (
          <Empty
            icon={RouteOff}
            title={missing}
            action={<Button size="driver" title="Back to your route" to="/route" />}
          />
        )}
      </QueryView>
    </Page>
  );
}

/** The stop that the URL names. */
export function WithStop(props: Pick<Props<Stop>, 'hold' | 'children'>): ReactNode {
  const { id } = useParams();
  return (
    <FromDay
      title="Stop"
      missing="This stop is no longer on your route"
      find={({ stops }) => stops.find((stop) => stop.id === id)}
      {...props}
    />
  );
}
