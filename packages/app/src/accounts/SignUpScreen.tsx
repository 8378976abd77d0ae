import { accountsApi } from '@haulyard/core/accounts/api';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { Form, PasswordField, SelectField, SubmitButton, TextField, useApiForm } from '../forms';
import { launch } from '../navigation/go';
import { Divider, Link, Row, Stack } from '../ui';
import { Doorway } from './Doorway';
import { enter } from './enter';
import { COUNTRIES, CURRENCIES, guessRegion, regionOf, timezoneOptions } from './regions';

export function SignUpScreen(): ReactNode {
  const welcome = useApi(accountsApi.welcome, {}).data;
  const [guess] = useState(() => guessRegion());
  const form = useApiForm(accountsApi.signUp, {
    values: { name: '', email: '', password: '', company: { name: '', ...guess } },
    guard: false,
    onDone(tokens) {
      launch.wanted = '/set-up';
      return enter(tokens);
    },
  });
  const { company } = form.values;
  return (
    <Doorway
      title="Create your company"
      lead="You'll be its first admin, and can invite the others next."
      links={<Link to="/sign-in">Back to sign in</Link>}
    >
      <Form form={form}>
        <TextField label="Your name" input={{ autoComplete: 'name' }} {...form.field('name')} />
        <TextField label="Email" kind="email" input={{ autoComplete: 'email' }} {...form.field('email')} />
        <PasswordField label="Password" isNew hint="At least 8 characters" {...form.field('password')} />
        <Divider />
        <TextField
          label="Company name"
          input={{ autoComplete: 'organization' }}
          {...form.field('company.name')}
        />
        <SelectField
          label="Country"
          options={COUNTRIES}
          {...form.field('company.country')}
          onChange={(country) => form.set('company', { ...company, ...regionOf(country, guess.timezone) })}
        />
        <Row gap={12} align="flex-start">
          <SelectField
            label="Currency"
            width={104}
            options={CURRENCIES}
            {...form.field('company.currency')}
          />
          <Stack grow>
            <SelectField
              label="Time zone"
              options={timezoneOptions(company?.country, company?.timezone)}
              {...form.field('company.timezone')}
            />
          </Stack>
        </Row>
        {welcome?.needsSetupCode && (
          <TextField
            label="Set-up code"
            kind="code"
            hint="The server prints it when it starts."
            {...form.field('setupCode')}
          />
        )}
        <SubmitButton form={form} title="Create company" />
      </Form>
    </Doorway>
  );
}
