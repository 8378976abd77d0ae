import { columnLetter } from '@haulyard/core/imports/columns';
import { fieldsOf } from '@haulyard/core/imports/fields';
import { type ReactNode, useState } from 'react';
import { Checkbox, SelectField } from '../forms';
import { Button, Card, Columns, Details, Link, optionsOf, Section } from '../ui';
import type { SettingsProps } from './Questions';

const LEFT_OUT = -1;

export function ColumnChoices({ kind, report, settings, onChange }: SettingsProps): ReactNode {
  const [opened, setOpened] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const columnOf = (name: string): number =>
    report.columns.find(({ field }) => field === name)?.column ?? LEFT_OUT;
  const fields = fieldsOf(kind).filter(({ name, rare }) => showsAll || !rare || columnOf(name) !== LEFT_OUT);

  if (!opened && !report.problems.first.some(({ row }) => row === null)) {
    const headings = (used: boolean): string =>
      report.headings
        .flatMap((column) => (column.used === used && column.example ? column.heading : []))
        .join(', ');
    return (
      <Section
        title="Columns"
        actions={<Button size="small" title="Change columns" onPress={() => setOpened(true)} />}
      >
        <Details
          items={{
            Sheet: report.sheets.length > 1 && report.sheet,
            Read: headings(true),
            'Left out': headings(false),
          }}
        />
      </Section>
    );
  }

  const options = [
    { value: LEFT_OUT, label: 'Not in the file' },
    ...report.headings.map(({ heading, example }, value) => ({
      value,
      label: heading,
      detail: `Column ${columnLetter(value)}${example && `: ${example.slice(0, 60)}`}`,
    })),
  ];
  function choose(field: string, column: number): void {
    setOpened(true);
    const forHeadings = report.headings.map(({ heading }) => heading).join();
    // A column holds one field, so whichever had it gives it up.
    const freed = report.columns
      .filter((other) => other.column === column)
      .map((other) => ({ ...other, column: null }));
    const choices = [
      ...((settings.forHeadings === forHeadings && settings.columns) || []),
      ...freed,
      { field, column: column === LEFT_OUT ? null : column },
    ];
    onChange({
      forHeadings,
      columns: [...new Map(choices.map((choice) => [choice.field, choice])).values()],
    });
  }
  const pairs = fields.flatMap((_, at) => (at % 2 === 0 ? [fields.slice(at, at + 2)] : []));

  return (
    <Section
      title="Columns"
      description="For each field, the column of your file that holds it."
      actions={opened && <Button size="small" title="Done" onPress={() => setOpened(false)} />}
    >
      <Card>
        {report.sheets.length > 1 && (
          <SelectField
            label="Sheet"
            options={optionsOf(report.sheets)}
            value={report.sheet}
            onChange={(sheet) => onChange({ sheet, columns: [] })}
          />
        )}
        {pairs.map((pair) => (
          <Columns key={pair[0]!.name} min={220}>
            {pair.map(({ name, label }) => (
              <SelectField
                key={name}
                label={label}
                options={options}
                value={columnOf(name)}
                onChange={(column) => choose(name, column)}
              />
            ))}
          </Columns>
        ))}
        {fields.length < fieldsOf(kind).length && <Link onPress={() => setShowsAll(true)}>More fields</Link>}
        <Checkbox
          label="The file has a row of headings"
          value={settings.hasHeadings ?? true}
          onChange={(hasHeadings) => onChange({ hasHeadings })}
        />
      </Card>
    </Section>
  );
}
