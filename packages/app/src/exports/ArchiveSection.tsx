import { archiveApi } from '@haulyard/core/exports/api';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useAction, useMe, useSession } from '../api';
import { openHosted } from '../files';
import { Button, Row, Section, Text } from '../ui';

export function ArchiveSection(): ReactNode {
  const { server } = useSession();
  const isAdmin = useMe().user.role === 'admin';
  const link = useAction(archiveApi.link, {
    done: 'The download is starting',
    onDone: ({ path }) => void openHosted(server + path),
  });
  return (
    <Section
      title="Export"
      description="Each list has a button that saves it as CSV, with its present filters. The archive is one ZIP file of all your records and photos."
    >
      {isAdmin ? (
        <Row>
          <Button
            icon={Archive}
            title="Download the archive"
            loading={link.pending}
            onPress={() => void link.run({})}
          />
        </Row>
      ) : (
        <Text muted>An admin can download the archive.</Text>
      )}
    </Section>
  );
}
