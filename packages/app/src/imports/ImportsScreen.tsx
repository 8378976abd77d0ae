import { importsApi } from '@haulyard/core/imports/api';
import { IMPORT_KIND_NAMES, ImportKind, MAX_IMPORT_MB } from '@haulyard/core/imports/kinds';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useApi, useFormat } from '../api';
import { ArchiveSection } from '../exports/ArchiveSection';
import { saveDownload } from '../files';
import { IconButton, List, ListRow, Page, QueryView, Row, Section, Stack, Text } from '../ui';
import { ChooseFile } from './ChooseFile';
import { ImportBadge } from './ImportBadge';
import { PinsBanner } from './PinsBanner';

const CONTENTS: Record<ImportKind, string> = {
  customers: 'With sites, contacts and opening balances. QuickBooks exports work as they are.',
  prices: "Your price list, and customers' own prices.",
  containers: 'With those already out, and their drop dates.',
  orders: 'Work that is already booked. Nobody is mailed.',
  tickets: "A landfill's list, to find missing tickets and differing weights.",
};

export function ImportsScreen(): ReactNode {
  const format = useFormat();
  const recent = useApi(importsApi.list, {});
  return (
    <Page title="Import and export" narrow>
      <PinsBanner />
      <Section
        title="Import"
        description={`CSV or Excel files of up to ${MAX_IMPORT_MB} MB, best in this order. You see a preview before anything is saved.`}
      >
        <List>
          {ImportKind.options.map((kind) => (
            <Row key={kind} padding={12}>
              <Stack gap={2} grow>
                <Text weight="medium">{IMPORT_KIND_NAMES[kind]}</Text>
                <Text variant="caption" muted>
                  {CONTENTS[kind]}
                </Text>
              </Stack>
              <IconButton
                icon={FileDown}
                label={`Download a template for ${kind}`}
                onPress={() => void saveDownload(importsApi.template, { kind }, `${kind}.csv`)}
              />
              <ChooseFile of={kind} title="Choose file" aria-label={`Choose file of ${kind}`} />
            </Row>
          ))}
        </List>
      </Section>
      <ArchiveSection />
      <QueryView query={recent}>
        {(files) =>
          files.length > 0 && (
            <Section title="Recent files">
              <List>
                {files.map((file) => (
                  <ListRow
                    key={file.id}
                    to={`/import/${file.id}`}
                    title={file.fileName}
                    subtitle={`${IMPORT_KIND_NAMES[file.kind]} · ${format.dateTime(file.createdAt)}`}
                    trailing={<ImportBadge {...file} />}
                  />
                ))}
              </List>
            </Section>
          )
        }
      </QueryView>
    </Page>
  );
}
