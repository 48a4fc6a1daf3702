import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('listens on this machine only and trusts no proxy, unless told otherwise', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    port: 3000,
    host: '127.0.0.1',
    storage: { dataDir: resolve('data') },
    trustedProxies: undefined,
  });
});

it('reads each setting', () => {
  const databaseUrl = 'postgresql://db.example/log';
  const env = { PORT: ' 8080 ', HOST: '::', DATABASE_URL: databaseUrl, TRUST_PROXY: 'loopback, 192.0.2.0/24,::1' };
  expect(readSettings(env)).toEqual({
    port: 8080,
    host: '::',
    storage: { databaseUrl },
    trustedProxies: ['loopback', '192.0.2.0/24', '::1'],
  });
});

it.each([
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['DATABASE_URL', 'mysql://db.example/log'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('refuses %s=%s', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});
