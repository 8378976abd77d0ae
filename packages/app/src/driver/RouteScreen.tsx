import { isOpen } from '@haulyard/core/driver/changes';
import { isUnderWay } from '@haulyard/core/planner/legs';
import RouteIcon from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useFormat, useToday } from '../api';
import { useParams, useSetParams } from '../navigation';
import { dotted } from '../records/lists';
import { Empty, List, ListRow, optionsOf, Page, QueryView, Section, Segmented, Stack, useTheme } from '../ui';
import { RouteMap } from './RouteMap';
import { ShiftCard } from './ShiftCard';
import { NextStop, StopRow } from './StopRows';
import { type OwnDay, useDay } from './useDay';

const VIEWS = optionsOf({ list: 'Stops', map: 'Map' });

export function RouteScreen(): ReactNode {
  const query = useDay();
  const { wide } = useTheme();
  const format = useFormat();
  const today = useToday();
  const view = useParams().view === 'map' ? 'map' : 'list';
  const setParams = useSetParams();
  const day = query.data;
  const stops = day?.stops ?? [];
  const progress =
    stops.length > 0 && `${stops.filter((stop) => !isOpen(stop)).length} of ${stops.length} done`;
  return (
    <Page
      narrow
      title="Route"
      subtitle={day && dotted(format.day(day.date, today), day.truck?.name, progress)}
      fill={view === 'map'}
      toolbar={
        (stops.length > 0 || view === 'map') && (
          <Stack grow={!wide}>
            <Segmented
              label="View"
              options={VIEWS}
              value={view}
              onChange={(next) => setParams({ view: next === 'map' ? next : undefined })}
            />
          </Stack>
        )
      }
    >
      <QueryView query={query}>
        {(own) => (view === 'map' ? <RouteMap day={own} /> : <Stops day={own} />)}
      </QueryView>
    </Page>
  );
}

function Stops({ day }: { day: OwnDay }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const open = day.stops.filter(isOpen);
  const next = open.find(isUnderWay) ?? open[0];
  const groups = {
    Later: open.filter((stop) => stop !== next),
    Done: day.stops.filter((stop) => !isOpen(stop)),
  };
  return (
    <>
      <ShiftCard day={day} />
      {day.loads.length > 0 && (
        <Section title="Full, not yet tipped" description="Add each scale ticket once you have it.">
          <List>
            {day.loads.map((load) => (
              <ListRow
                key={load.id}
                icon={Scale}
                to={`/loads/${load.id}`}
                title={`${load.size} yd from ${load.customerName}`}
                subtitle={dotted(
                  load.collectedCode,
                  load.material,
                  `${format.day(load.collectedAt, today)} ${format.time(load.collectedAt)}`,
                )}
              />
            ))}
          </List>
        </Section>
      )}
      {next && <NextStop day={day} stop={next} />}
      {day.stops.length === 0 && (
        <Empty
          icon={RouteIcon}
          title="No stops yet"
          message={
            day.truck
              ? `They appear here as soon as dispatch puts them on ${day.truck.name}.`
              : 'Start your shift to pick a truck and see its stops.'
          }
        />
      )}
      {Object.entries(groups).map(
        ([title, stops]) =>
          stops.length > 0 && (
            <Section key={title} title={title}>
              <List>
                {stops.map((stop) => (
                  <StopRow key={stop.id} stop={stop} place={day.stops.indexOf(stop) + 1} />
                ))}
              </List>
            </Section>
          ),
      )}
    </>
  );
}
