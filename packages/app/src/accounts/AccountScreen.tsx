import type { ReactNode } from 'react';
import { Divider, Page } from '../ui';
import { PasswordSection, ProfileSection, SignOutButton } from './OwnAccount';

export function AccountScreen(): ReactNode {
  return (
    <Page narrow title="Your account">
      <ProfileSection />
      <Divider />
      <PasswordSection />
      <Divider />
      <SignOutButton />
    </Page>
  );
}
