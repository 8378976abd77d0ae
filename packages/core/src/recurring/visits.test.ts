import fc from 'fast-check';
import { addDays, daysBetween } from '../calendar/dates';
import { type Pattern, patternText } from './pattern';
import { isHoliday, nextVisits, OnHoliday, pauseOn, type Timetable, visitsBetween } from './visits';

const weekly = (weekdays: number[], everyWeeks = 1): Pattern => ({ kind: 'weekly', weekdays, everyWeeks });
const holiday = (date: string, yearly = false) => ({ date, yearly, name: 'Closed' });

function next(
  howMany: number,
  given: Partial<Timetable> & { pattern: Pattern },
  holidays = [holiday('2020-01-01')],
) {
  const timetable: Timetable = {
    startsOn: '2027-01-01',
    endsOn: null,
    pauses: [],
    onHoliday: 'next',
    ...given,
  };
  return nextVisits(timetable, holidays, '2027-01-01', howMany).map(({ date }) => date);
}

test('every second Monday from a Friday begins on the Monday after it', () => {
  expect(next(3, { pattern: weekly([1], 2) })).toEqual(['2027-01-04', '2027-01-18', '2027-02-01']);
});

test('the 31st falls on the last day of a shorter month, in a leap year too', () => {
  const pattern: Pattern = { kind: 'dayOfMonth', day: 31 };
  expect(next(4, { pattern })).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  expect(next(1, { pattern, startsOn: '2028-02-01' })).toEqual(['2028-02-29']);
});

test("a month's last Friday may be its fourth or its fifth", () => {
  const pattern: Pattern = { kind: 'weekdayOfMonth', week: 5, weekday: 5 };
  expect(next(2, { pattern })).toEqual(['2027-01-29', '2027-02-26']);
  expect(patternText(pattern)).toBe('Monthly on the last Friday');
});

test.each([
  ['next', ['2027-01-01', '2027-01-11', '2027-01-15']],
  ['previous', ['2027-01-01', '2027-01-07', '2027-01-15']],
  ['skip', ['2027-01-01', '2027-01-15', '2027-01-22']],
  ['keep', ['2027-01-01', '2027-01-08', '2027-01-15']],
] as const)('a yearly holiday on a Friday, with the rule "%s"', (onHoliday, dates) => {
  expect(next(3, { pattern: weekly([5]), onHoliday }, [holiday('2020-01-08', true)])).toEqual(dates);
});

test('a visit moved onto the day of another is made once', () => {
  expect(next(2, { pattern: weekly([1, 2]) }, [holiday('2027-01-04')])).toEqual(['2027-01-05', '2027-01-11']);
});

const day = fc.nat(120).map((days) => addDays('2027-01-01', days));
const weekday = fc.integer({ min: 1, max: 7 });
const timetables = fc.record<Timetable>({
  pattern: fc.oneof(
    fc
      .tuple(fc.uniqueArray(weekday, { minLength: 1 }), fc.integer({ min: 1, max: 4 }))
      .map((given) => weekly(...given)),
    fc.record({ kind: fc.constant('dayOfMonth'), day: fc.integer({ min: 1, max: 31 }) }),
    fc.record({ kind: fc.constant('weekdayOfMonth'), week: fc.integer({ min: 1, max: 5 }), weekday }),
  ),
  startsOn: day,
  endsOn: fc.option(day, { freq: 2 }),
  pauses: fc.array(
    fc.tuple(day, fc.nat(15)).map(([from, days]) => ({ from, to: addDays(from, days) })),
    { maxLength: 2 },
  ),
  onHoliday: fc.constantFrom(...OnHoliday.options),
});

test('however the calendar is cut up, each visit comes once, and never on a closed or paused day', () => {
  const closures = fc.array(
    day.map((date) => holiday(date)),
    { maxLength: 30, size: 'max' },
  );
  fc.assert(
    fc.property(timetables, closures, day, (timetable, holidays, cut) => {
      const between = (from: string, to: string) => visitsBetween(timetable, holidays, from, to);
      const visits = between('2026-12-01', '2027-06-30');
      expect([...between('2026-12-01', cut), ...between(addDays(cut, 1), '2027-06-30')]).toEqual(visits);
      expect(new Set(visits.map(({ dueOn }) => dueOn)).size).toBe(visits.length);
      const misplaced = visits.filter(
        ({ date }) =>
          date < timetable.startsOn ||
          date > (timetable.endsOn ?? date) ||
          pauseOn(timetable, date) ||
          (timetable.onHoliday !== 'keep' && isHoliday(holidays, date)),
      );
      expect(misplaced).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('visits every n weeks are exactly n weeks apart, from within a week of the start', () => {
  fc.assert(
    fc.property(day, weekday, fc.integer({ min: 1, max: 52 }), (startsOn, on, weeks) => {
      const [first, second, third] = next(3, { pattern: weekly([on], weeks), startsOn });
      expect(daysBetween(startsOn, first!)).toBeLessThan(7);
      expect([daysBetween(first!, second!), daysBetween(second!, third!)]).toEqual([weeks * 7, weeks * 7]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
