import { ADMIN, SIGNED_IN } from '@haulyard/core/accounts/roles';
import UserCog from 'lucide-react-native/icons/user-cog';
import { type Feature, load } from '../navigation/feature';
import { ServerScreen } from './ServerScreen';
import { SignInScreen } from './SignInScreen';

export const accounts: Feature = {
  screens: [
    { path: '/sign-in', roles: 'signedOut', component: SignInScreen },
    { path: '/sign-up', roles: 'signedOut', component: load(() => import('./SignUpScreen'), 'SignUpScreen') },
    { path: '/server', roles: 'signedOut', component: ServerScreen },
    {
      path: '/forgot-password',
      roles: 'signedOut',
      component: load(() => import('./PasswordScreens'), 'ForgotPasswordScreen'),
    },
    {
      path: '/reset/:code',
      roles: 'anyone',
      component: load(() => import('./PasswordScreens'), 'ResetPasswordScreen'),
    },
    {
      path: '/invite/:code?',
      roles: 'anyone',
      component: load(() => import('./InviteScreen'), 'InviteScreen'),
    },
    { path: '/account', roles: SIGNED_IN, component: load(() => import('./AccountScreen'), 'AccountScreen') },
    {
      path: '/users',
      roles: ADMIN,
      component: load(() => import('./UsersScreen'), 'UsersScreen'),
      entry: { label: 'Users', icon: UserCog, place: 'Company', order: 430 },
    },
  ],
};
