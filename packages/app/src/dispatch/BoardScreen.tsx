import { count } from '@haulyard/core/company/format';
import { CalendarDate } from '@haulyard/core/contract/fields';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { matching, type StopTest } from '@haulyard/core/dispatch/problems';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutList from 'lucide-react-native/icons/layout-list';
import MapIcon from 'lucide-react-native/icons/map';
import Printer from 'lucide-react-native/icons/printer';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useApi, useFormat, useToday } from '../api';
import { PinsBanner } from '../imports/PinsBanner';
import { urlOf, useParams, useSetParams } from '../navigation';
import { undoPlan } from '../planner/actions';
import { PlanBar } from '../planner/PlanBar';
import { PlanButton } from '../planner/PlanButton';
import { PreviewContext, usePlanning } from '../planner/usePlanning';
import { AddButton, dotted } from '../records/lists';
import { IconButton, Menu, Page, QueryView, useTheme } from '../ui';
import { BoardToolbar } from './BoardToolbar';
import { BoardView } from './BoardView';
import { printRouteSheet } from './route-sheet';
import { type Problems, useProblems } from './useProblems';

export function BoardScreen(): ReactNode {
  const { wide } = useTheme();
  const today = useToday();
  const params = useParams<{ date?: string; show?: keyof Problems; map?: string; completed?: string }>();
  const setParams = useSetParams();
  const date = CalendarDate.safeParse(params.date).data ?? today;
  const board = useApi(dispatchApi.board, { date });
  const planning = usePlanning(date, board.data);
  const { plan, preview, undoableId } = planning;
  const problems = useProblems(preview?.board ?? board.data, date);
  const [typed, setTyped] = useState('');

  const words = useDeferredValue(typed.trim());
  const hasProblem = params.show && problems[params.show]?.test;
  const filter = useMemo((): StopTest | undefined => {
    const found = matching(words);
    return words ? (stop) => found(stop) && (hasProblem?.(stop) ?? true) : hasProblem;
  }, [words, hasProblem]);

  const stops = board.data?.lanes.flatMap((lane) => lane.stops).concat(board.data.unassigned) ?? [];
  const done = stops.filter(({ status }) => status === 'completed').length;
  const summary = dotted(
    useFormat().day(date, today),
    board.data && (done > 0 ? `${done} of ${stops.length} done` : count(stops.length, 'stop')),
  );
  const hidesCompleted = params.completed === 'hidden';
  const showsMap = params.map ? params.map === 'on' : wide;
  const showMap = useCallback(() => setParams({ map: 'on' }), [setParams]);
  return (
    <Page
      fill
      title="Dispatch"
      subtitle={summary}
      actions={
        <>
          <Menu
            label="Board actions"
            items={[
              !!undoableId && {
                label: 'Undo the last plan',
                icon: Undo,
                onPress: () => undoPlan(undoableId),
              },
              { label: 'Print route sheets', icon: Printer, onPress: () => printRouteSheet(date) },
              {
                label: hidesCompleted ? 'Show completed stops' : 'Hide completed stops',
                icon: hidesCompleted ? Eye : EyeOff,
                onPress: () => setParams({ completed: hidesCompleted ? undefined : 'hidden' }),
              },
            ]}
          />
          {date >= today && <PlanButton {...{ date, planning }} />}
          <AddButton
            kind="main"
            title="New order"
            to={urlOf('/orders/new', { date: date > today ? date : undefined })}
          />
        </>
      }
    >
      <BoardToolbar {...{ date, problems, typed }} shown={params.show} onType={setTyped}>
        <IconButton
          kind="plain"
          icon={showsMap ? LayoutList : MapIcon}
          label={showsMap ? 'Hide the map' : 'Show the map'}
          onPress={() => setParams({ map: showsMap ? 'off' : 'on' })}
        />
      </BoardToolbar>
      <PinsBanner workOnly />
      <QueryView query={board}>
        {(saved) => (
          <PreviewContext value={preview}>
            {plan && <PlanBar plan={plan} board={saved} />}
            <BoardView
              key={date}
              board={preview?.board ?? saved}
              locked={date < today || !!preview}
              isLate={problems.late.test}
              {...{ filter, hidesCompleted, showsMap, showMap }}
            />
          </PreviewContext>
        )}
      </QueryView>
    </Page>
  );
}
