import { type Import, importsApi } from '@haulyard/core/imports/api';
import { IMPORT_KIND_NAMES } from '@haulyard/core/imports/kinds';
import { changesIn, isClear, type Report } from '@haulyard/core/imports/report';
import type { ImportSettings } from '@haulyard/core/imports/settings';
import type { ReactNode } from 'react';
import { useAction, useApi, useFormat } from '../api';
import { saveDownload } from '../files';
import { go, useParams } from '../navigation';
import { Banner, Button, Menu, Page, ProgressBar, QueryView, Row, Stack, Text } from '../ui';
import { ChooseFile } from './ChooseFile';
import { ColumnChoices } from './ColumnChoices';
import { ImportBadge } from './ImportBadge';
import { PinsBanner } from './PinsBanner';
import { Questions } from './Questions';
import { Results } from './Results';

const isBusy = ({ status }: Import): boolean => status === 'checking' || status === 'importing';

export function ImportScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  const query = useApi(importsApi.get, { id }, { persist: false });
  const check = useAction(importsApi.check);
  const discard = useAction(importsApi.discard, { onDone: () => go('/import', { replace: true }) });
  const { data } = query;
  const change = (settings: ImportSettings): void =>
    void check.run({ id, settings: { ...data?.settings, ...settings } });

  return (
    <Page
      narrow
      title={data ? IMPORT_KIND_NAMES[data.kind] : 'Import'}
      subtitle={data?.fileName}
      badge={data && <ImportBadge {...data} />}
      actions={
        <Menu
          items={[
            {
              label: 'Download the full report',
              onPress: () => void saveDownload(importsApi.report, { id }, 'import-report.csv'),
            },
            data?.status !== 'done' && { label: 'Check again', onPress: () => change({}) },
            { label: 'Remove from recent files', danger: true, onPress: () => void discard.run({ id }) },
          ]}
        />
      }
      footer={data && <NextStep file={data} waits={check.pending} />}
    >
      <QueryView query={query}>
        {({ report, ...file }) =>
          file.status === 'failed' ? (
            <Banner tone="red" title="Nothing was imported">
              {file.failure}
            </Banner>
          ) : (
            report && (
              <>
                {file.status === 'done' ? (
                  <PinsBanner />
                ) : (
                  file.status !== 'importing' && (
                    <>
                      <FirstProblem {...report.problems} />
                      <ColumnChoices {...file} report={report} onChange={change} />
                      <Questions {...file} report={report} onChange={change} />
                    </>
                  )
                )}
                <Results kind={file.kind} report={report} />
              </>
            )
          )
        }
      </QueryView>
    </Page>
  );
}

function FirstProblem({ count, first: [problem] }: Report['problems']): ReactNode {
  return (
    problem && (
      <Banner
        tone="red"
        title={count === 1 ? 'One problem stops the import' : `${count} problems stop the import`}
      >
        {problem.row
          ? 'The list is below. Correct the file and choose it again, or change the columns.'
          : problem.message}
      </Banner>
    )
  );
}

function NextStep({ file, waits }: { file: Import; waits: boolean }): ReactNode {
  const { id, kind, status, report, progress } = file;
  const format = useFormat();
  const run = useAction(importsApi.run);
  if (isBusy(file)) {
    const label = status === 'checking' ? 'Checking the file' : 'Importing';
    return (
      <Stack gap={8}>
        <Text>{`${label}… ${Math.floor(progress * 100)}%`}</Text>
        <ProgressBar label={label} value={progress} />
      </Stack>
    );
  }
  const changes = report && isClear(report) ? changesIn(report) : null;
  const records = `${format.number(changes ?? 0)} ${changes === 1 ? kind.slice(0, -1) : kind}`;
  return (
    <Row justify="flex-end" wrap>
      {status === 'done' ? (
        <>
          <Button title="Import more" to="/import" />
          <Button kind="main" title={`View ${kind}`} to={`/${kind}`} />
        </>
      ) : (
        <ChooseFile of={kind} replace title="Another file" />
      )}
      {status === 'checked' && kind !== 'tickets' && (
        <Button
          kind="main"
          title={changes === null ? 'Import' : changes === 0 ? 'Nothing new to import' : `Import ${records}`}
          disabled={!changes || waits}
          loading={run.pending}
          onPress={() => void run.run({ id })}
        />
      )}
    </Row>
  );
}
