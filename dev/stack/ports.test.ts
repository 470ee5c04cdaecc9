import { afterEach, expect, test, vi } from 'vitest';

import { ports } from './ports';
import { forgetDatabase, localSupabase, writeState } from './state';

afterEach(() => void vi.unstubAllEnvs());

function addressOnRecord(address) {
  vi.stubEnv('VIGIAMAR_PORT', '1024');
  const local = {
    url: 'http://127.0.0.1:1024',
    databaseUrl: 'postgresql://postgres@localhost:1025/postgres',
  };
  writeState({ migrations: [], functions: '', address: { ...local, ...address } });
  try {
    return localSupabase();
  } finally {
    forgetDatabase();
  }
}

test('the helpers are given a Supabase on loopback', () => {
  expect(addressOnRecord({}).url).toBe('http://127.0.0.1:1024');
});

test.each([
  { url: 'https://project.invalid' },
  { url: 'http://127.0.0.1.project.invalid' },
  { url: 'http://127.0.0.1@project.invalid' },
  { databaseUrl: 'postgresql://postgres@db.project.invalid/postgres' },
])('the helpers are refused %o', (address) => {
  expect(() => addressOnRecord(address)).toThrow('is not loopback');
});

test('a port that is not a number is refused by name', () => {
  vi.stubEnv('VIGIAMAR_PORT', 'harbour');
  expect(ports).toThrow('Set VIGIAMAR_PORT');
});
