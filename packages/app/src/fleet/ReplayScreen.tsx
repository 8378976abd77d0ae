import { addDays } from '@haulyard/core/calendar/dates';
import { fleetApi } from '@haulyard/core/fleet/api';
import { HISTORY_DAYS } from '@haulyard/core/fleet/filter';
import { trucksApi } from '@haulyard/core/trucks/api';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useApi, useToday } from '../api';
import { DateField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { Empty, IconButton, Page, QueryView } from '../ui';
import { Replay } from './Replay';

export function ReplayScreen(): ReactNode {
  const today = useToday();
  const { id, date = today } = useParams<{ id: string; date?: string }>();
  const setParams = useSetParams();
  const show = (day: string): void => setParams({ date: day || undefined });
  const name = useApi(trucksApi.list, {}).data?.find((truck) => truck.id === id)?.name;
  const trail = useApi(fleetApi.trail, { truckId: id, date }, { persist: false });
  return (
    <Page
      fill
      title={name ? `Replay of ${name}` : 'Replay'}
      toolbar={
        <>
          <IconButton icon={ChevronLeft} label="Day before" onPress={() => show(addDays(date, -1))} />
          <DateField hideLabel label="Day" width={170} max={today} value={date} onChange={show} />
          <IconButton
            icon={ChevronRight}
            label="Day after"
            disabled={date >= today}
            onPress={() => show(addDays(date, 1))}
          />
        </>
      }
    >
      <QueryView query={trail}>
        {(day) =>
          day.pings.length > 0 ? (
            <Replay key={id + date} {...day} />
          ) : (
            <Empty
              icon={RouteOff}
              title="No positions on this day"
              message={`Choose another. Positions are kept for ${HISTORY_DAYS} days.`}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
