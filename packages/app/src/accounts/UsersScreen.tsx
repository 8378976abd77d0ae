import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { ExportButton } from '../exports/ExportButton';
import { useParams, useSetParams } from '../navigation';
import { Button, Page } from '../ui';
import { InviteDialog } from './InviteDialog';
import { People } from './People';

/** `/users?invite=1` opens with the invite form. */
export function UsersScreen(): ReactNode {
  const { invite } = useParams();
  const setParams = useSetParams();
  return (
    <Page
      fill
      title="Users"
      actions={
        <>
          <ExportButton list="users" />
          <Button kind="main" icon={UserPlus} title="Invite" onPress={() => setParams({ invite: '1' })} />
        </>
      }
    >
      <People fill />
      {invite ? <InviteDialog onClose={() => setParams({ invite: undefined })} /> : null}
    </Page>
  );
}
