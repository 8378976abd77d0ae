import { z } from 'zod';
import { CompanyProfile, NewCompany } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { Email, Id, Nothing, optionalText, Phone, text } from '../contract/fields';
import { Role, SIGNED_IN } from './roles';
import { User } from './users-api';

export const Password = z
  .string('Fill this in')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof Tokens>;

export const Me = z.object({ user: User, company: CompanyProfile, operator: z.boolean() });
export type Me = z.infer<typeof Me>;

const RefreshToken = z.object({ refreshToken: text(300) });
const Code = text(100);

const CurrentPassword = z.string().min(1, 'Fill this in').max(200);

export const accountsApi = {
  welcome: endpoint({
    method: 'GET',
    path: '/api/auth/welcome',
    summary: 'Tell the sign-in screen what this server offers',
    access: 'public',
    input: Nothing,
    output: z.object({
      hasCompany: z.boolean(),
      needsSetupCode: z.boolean(),
      sendsMail: z.boolean(),
      /** One-click sign-ins, in the demo alone. */
      demoUsers: z.array(z.object({ role: Role, name: z.string(), email: z.string(), password: z.string() })),
    }),
  }),
  signUp: endpoint({
    method: 'POST',
    path: '/api/auth/sign-up',
    summary: 'Create a company and its first admin',
    access: 'public',
    perMinute: 60,
    input: z.object({
      name: text(100),
      email: Email,
      password: Password,
      company: NewCompany,
      setupCode: optionalText(100).optional(),
    }),
    output: Tokens,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/api/auth/sign-in',
    summary: 'Sign in with email and password',
    access: 'public',
    perMinute: 120,
    input: z.object({ email: Email, password: z.string('Fill this in').min(1, 'Fill this in').max(200) }),
    output: Tokens,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/api/auth/refresh',
    summary: 'Trade a refresh token for new tokens. Safe to repeat when the reply was lost',
    access: 'public',
    perMinute: 600,
    input: RefreshToken,
    output: Tokens,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/api/auth/sign-out',
    summary: 'End a session',
    access: 'public',
    perMinute: 120,
    input: RefreshToken,
    output: Nothing,
  }),
  readInvite: endpoint({
    method: 'POST',
    path: '/api/auth/invite',
    summary: 'Show what an invite code is for',
    access: 'public',
    perMinute: 60,
    input: z.object({ code: Code }),
    output: z.object({ companyName: z.string(), role: Role, name: z.string(), email: z.string().nullable() }),
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/api/auth/accept-invite',
    summary: 'Join a company with an invite code',
    access: 'public',
    perMinute: 60,
    input: z.object({ code: Code, name: text(100), email: Email, password: Password }),
    output: Tokens,
  }),
  forgotPassword: endpoint({
    method: 'POST',
    path: '/api/auth/forgot-password',
    summary: 'Mail a reset link. The answer is the same whether or not the address has an account',
    access: 'public',
    perMinute: 10,
    input: z.object({ email: Email }),
    output: Nothing,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/api/auth/reset-password',
    summary: 'Set a new password with a reset code, ending all other sessions',
    access: 'public',
    perMinute: 30,
    input: z.object({ code: Code, password: Password }),
    output: Tokens,
  }),
  me: endpoint({
    method: 'GET',
    path: '/api/me',
    summary: 'Get the signed-in user and their company',
    access: SIGNED_IN,
    topics: ['users', 'company'],
    input: Nothing,
    output: Me,
  }),
  updateProfile: endpoint({
    method: 'PUT',
    path: '/api/me',
    summary: 'Change your own name and phone',
    access: SIGNED_IN,
    input: z.object({ name: text(100), phone: Phone }),
    output: z.object({ id: Id }),
  }),
  changeEmail: endpoint({
    method: 'POST',
    path: '/api/me/email',
    summary: 'Change the email that you sign in with',
    access: SIGNED_IN,
    perMinute: 30,
    input: z.object({ currentPassword: CurrentPassword, email: Email }),
    output: Nothing,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/api/me/password',
    summary: 'Change your own password, ending your other sessions',
    access: SIGNED_IN,
    perMinute: 30,
    input: z.object({ currentPassword: CurrentPassword, password: Password }),
    output: Nothing,
  }),
};
