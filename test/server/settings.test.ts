import { expect, test } from 'vitest';
import { parseSettings } from '../../packages/server/src/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/basswood',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Basswood <basswood@example.com>',
  FILES_DIRECTORY: 'files',
};

const PROVIDER_VARIABLES = {
  OIDC_PROVIDERS: 'studio',
  OIDC_STUDIO_LABEL: 'Studio SSO',
  OIDC_STUDIO_ISSUER: 'https://login.example.com',
  OIDC_STUDIO_CLIENT_ID: 'basswood',
};

test('an empty variable takes its default', () => {
  expect(parseSettings({ ...REQUIRED_VARIABLES, PORT: '', OIDC_PROVIDERS: '' })).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
    openIdProviders: [],
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('%s has no default', (name) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test.each([
  ['TOKEN_SECRET', 'too-short'],
  ['DATABASE_URL', 'mysql://user:password@localhost/basswood'],
  ['SMTP_URL', 'mail.example.com'],
  ['PORT', 'eighty'],
  ['OIDC_STUDIO_ISSUER', 'http://login.example.com'],
  ['OIDC_STUDIO_ISSUER', 'login.example.com'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const parseInvalidSettings = () =>
    parseSettings({ ...REQUIRED_VARIABLES, ...PROVIDER_VARIABLES, [name]: value });
  expect(parseInvalidSettings).toThrow(name);
  expect(parseInvalidSettings).not.toThrow(value);
});

test('a provider is read from the variables with its name', () => {
  expect(parseSettings({ ...REQUIRED_VARIABLES, ...PROVIDER_VARIABLES }).openIdProviders).toEqual([
    { id: 'studio', label: 'Studio SSO', issuer: 'https://login.example.com', clientId: 'basswood' },
  ]);
});
