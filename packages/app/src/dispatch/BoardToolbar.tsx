import { addDays } from '@haulyard/core/calendar/dates';
import { CalendarDate } from '@haulyard/core/contract/fields';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useToday } from '../api';
import { DateField, SearchField } from '../forms';
import { useSetParams } from '../navigation';
import { Button, Chip, IconButton, makeStyles, Row, Spacer, Stack, useTheme } from '../ui';
import type { Problems } from './useProblems';

interface BoardToolbarProps {
  date: string;
  problems: Problems;
  shown: keyof Problems | undefined;
  typed: string;
  onType: (text: string) => void;
  children: ReactNode;
}

export function BoardToolbar({
  date,
  problems,
  shown,
  typed,
  onType,
  children,
}: BoardToolbarProps): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const today = useToday();
  const setParams = useSetParams();
  const [finding, setFinding] = useState(false);
  const toToday = date !== today && <Button title="Today" onPress={() => setParams({ date: undefined })} />;
  const chips = Object.entries(problems).map(([name, { label, count, tone }]) => (
    <Chip
      key={name}
      {...{ label, count, tone }}
      selected={name === shown}
      onPress={() => setParams({ show: name === shown ? undefined : name })}
    />
  ));
  const find = (
    <SearchField
      label="Find on this board"
      icon={ListFilter}
      autoFocus={finding}
      {...(wide && { width: 220 })}
      value={typed}
      onChange={onType}
    />
  );
  if (wide)
    return (
      <Row wrap style={[styles.bar, styles.inset]}>
        <DatePager date={date} />
        {toToday}
        <Row gap={6} style={styles.chips}>
          {chips}
        </Row>
        <Spacer />
        {find}
        {children}
      </Row>
    );
  return (
    <Stack gap={8} style={styles.bar}>
      <Row style={styles.inset}>
        <DatePager date={date} />
        <IconButton
          kind={finding ? 'main' : 'plain'}
          icon={ListFilter}
          label={finding ? 'Stop finding' : 'Find a stop'}
          onPress={() => {
            setFinding(!finding);
            onType('');
          }}
        />
        {children}
      </Row>
      {finding || typed ? (
        <Row style={styles.inset}>{find}</Row>
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row style={styles.inset}>
            {toToday}
            {chips}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}

function DatePager({ date }: { date: string }): ReactNode {
  const { wide } = useTheme();
  const today = useToday();
  const setParams = useSetParams();
  // A date that is being typed passes through years such as 0020, which the field keeps and the board ignores.
  const [partial, setPartial] = useState<{ over: string; text: string }>();
  const open = (next: string): void => {
    const whole = CalendarDate.safeParse(next).success;
    setPartial(whole ? undefined : { over: date, text: next });
    if (whole) setParams({ date: next === today ? undefined : next });
  };
  return (
    <Row gap={wide ? 2 : 0} grow={!wide} style={{ marginLeft: wide ? -8 : -12 }}>
      <IconButton icon={ChevronLeft} label="Previous day" onPress={() => open(addDays(date, -1))} />
      <Stack grow={!wide}>
        <DateField
          hideLabel
          label="Day shown"
          width={wide ? 136 : undefined}
          value={partial?.over === date ? partial.text : date}
          onChange={open}
        />
      </Stack>
      <IconButton icon={ChevronRight} label="Next day" onPress={() => open(addDays(date, 1))} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gutter }) => ({
  bar: { paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.line },
  inset: { paddingHorizontal: gutter },
  chips: { marginLeft: 8 },
}));
