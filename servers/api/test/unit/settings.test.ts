import { describe, expect, test } from 'vitest';
import { loadPartialSettings, loadSettings } from '../../src/config/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://nightpin:secret@localhost/nightpin',
  PUBLIC_URL: 'http://nightpin.test',
  DATA_DIR: '/var/lib/nightpin',
  SMTP_URL: 'smtp://mail.nightpin.test',
  MAIL_FROM: 'Nightpin <hello@nightpin.test>',
};

const loadWith = variables => loadSettings({ ...REQUIRED_VARIABLES, ...variables });

describe('layers', () => {
  test('the base file supplies defaults', () => {
    expect(loadWith({})).toMatchObject({ PORT: 4000, RATE_LIMIT_PER_MINUTE: 600 });
  });

  test('the environment file overrides the base file', () => {
    expect(loadWith({ NODE_ENV: 'development' }).LOG_LEVEL).toBe('warn');
  });

  test('a variable overrides the environment file', () => {
    expect(loadWith({ NODE_ENV: 'development', LOG_LEVEL: 'error' }).LOG_LEVEL).toBe('error');
  });

  test('an environment needs no file of its own', () => {
    expect(loadWith({ NODE_ENV: 'staging' }).HOST).toBe('127.0.0.1');
  });

  test('an empty variable counts as unset', () => {
    expect(loadWith({ PORT: '' }).PORT).toBe(4000);
  });
});

describe('values', () => {
  test('a list is split at commas and trimmed', () => {
    const { TRUST_PROXY } = loadWith({ TRUST_PROXY: 'loopback, 10.0.0.0/8,fd00::/8' });
    expect(TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8', 'fd00::/8']);
  });

  test('PUBLIC_URL loses its trailing slash', () => {
    const { PUBLIC_URL } = loadWith({ PUBLIC_URL: 'http://nightpin.test/' });
    expect(PUBLIC_URL).toBe('http://nightpin.test');
  });

  test('a partial load ignores the settings that it was not asked for', () => {
    const variables = { DATA_DIR: '/data', PORT: 'invalid' };
    expect(loadPartialSettings(variables, ['DATA_DIR'])).toEqual({ DATA_DIR: '/data' });
  });
});

describe('errors', () => {
  test.each(Object.keys(REQUIRED_VARIABLES))('a missing %s is named in one line', name => {
    expect(() => loadWith({ [name]: undefined })).toThrow(new RegExp(`^${name} is not set: .+$`));
  });

  test.each([
    ['DATABASE_URL', 'mysql://localhost/nightpin'],
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'nightpin.test'],
    ['PUBLIC_URL', 'http://nightpin.test/app'],
    ['SMTP_URL', 'mail.nightpin.test:25'],
    ['MAIL_FROM', 'Nightpin'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['TRUST_PROXY', '10.0.0.0/33'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['PHOTO_HOSTS', 'https://photos.test'],
    ['ROUTER_URL', 'localhost:8002'],
    ['SMS_COUNTRIES', 'Britain'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ])('%s=%s is named in one line', (name, value) => {
    expect(() => loadWith({ [name]: value })).toThrow(new RegExp(`^${name} is invalid: .+$`));
  });

  test.each([
    [{ PUBLIC_URL: 'https://nightpin.test' }, 'TRUST_PROXY'],
    [{ SMS_GATEWAY_URL: 'http://sms.test' }, 'SMS_COUNTRIES'],
    [{ S3_BUCKET: 'photos' }, 'S3_ENDPOINT'],
  ])('%o requires %s', (variables, name) => {
    expect(() => loadWith(variables)).toThrow(`${name} is required`);
  });

  test('the message omits the value', () => {
    expect(() => loadWith({ SMTP_URL: 'ftp://user:hunter2@host' })).toThrow(/^(?!.*hunter2)/);
  });
});
