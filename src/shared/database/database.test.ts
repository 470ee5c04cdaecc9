import { z } from 'zod';

import { openSqlite } from '@/shared/device/sqlite';

import { openNodeSqlite } from '../../../dev/phone/node-sqlite';
import { createDatabase, OpenInAnotherTabError } from './database';
import { savedValuesIn } from './saved-values';

test('an older file gets only the migrations that it lacks, and keeps its rows', async () => {
  const file = openNodeSqlite();
  const first = ['CREATE TABLE marks (name TEXT)'];
  await createDatabase(async () => file, first).run("INSERT INTO marks VALUES ('buoy')");

  const upgraded = createDatabase(async () => file, [...first, 'ALTER TABLE marks ADD depth DEFAULT 4']);

  expect(await upgraded.all('SELECT * FROM marks')).toEqual([{ name: 'buoy', depth: 4 }]);
});

test('a migration that fails half-way leaves nothing behind', async () => {
  const file = openNodeSqlite();
  const broken = createDatabase(async () => file, ['CREATE TABLE marks (name); SELECT * FROM missing']);
  await expect(broken.ready()).rejects.toThrow('no such table');

  expect(await file.all('SELECT name FROM sqlite_master')).toEqual([]);
  expect(await file.all('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

test("a write made during another's transaction is not rolled back with it", async () => {
  const database = createDatabase(async () => openNodeSqlite(), ['CREATE TABLE marks (name)']);
  const failing = database.transaction(async (sql) => {
    await sql.run("INSERT INTO marks VALUES ('undone')");
    throw new Error('stop');
  });
  const other = database.run("INSERT INTO marks VALUES ('kept')");

  await expect(failing).rejects.toThrow('stop');
  await other;
  expect(await database.all('SELECT * FROM marks')).toEqual([{ name: 'kept' }]);
});

test('an urgent write passes those that wait, and stays out of the transaction under way', async () => {
  const database = createDatabase(async () => openNodeSqlite(), ['CREATE TABLE marks (name)']);
  const failing = database.transaction(async () => {
    void database.run("INSERT INTO marks VALUES ('usual')");
    void database.runFirst("INSERT INTO marks VALUES ('press')");
    void database.runFirst("INSERT INTO marks VALUES ('cancel')");
    throw new Error('stop');
  });

  await expect(failing).rejects.toThrow('stop');
  expect(await database.all('SELECT group_concat(name) AS made FROM marks')).toEqual([
    { made: 'press,cancel,usual' },
  ]);
});

test('opens on first use only, tells a second tab apart, and opens once that tab is gone', async () => {
  const held = new Error('NoModificationAllowedError: Access Handles cannot be created');
  const open = jest.fn().mockRejectedValueOnce(held).mockResolvedValue(openNodeSqlite());
  const database = createDatabase(open);
  expect(open).not.toHaveBeenCalled();

  await expect(database.ready()).rejects.toBeInstanceOf(OpenInAnotherTabError);
  await Promise.all([database.ready(), database.ready()]);
  expect(open).toHaveBeenCalledTimes(2);
});

test("erasing an account leaves another's values", async () => {
  const database = createDatabase(openSqlite);
  const saved = savedValuesIn(database);
  await saved.write('leaving', 'vessel', 'Gaivota');
  await saved.write('staying', 'vessel', 'Estrela');

  await database.eraseAccount('leaving');

  expect(await saved.read('leaving', 'vessel', z.string())).toBeNull();
  expect(await saved.read('staying', 'vessel', z.string())).toBe('Estrela');
  expect(await saved.read('staying', 'vessel', z.number())).toBeNull();
});

test('every table of personal data has the account_id by which an account is erased', async () => {
  const without = await createDatabase(async () => openNodeSqlite()).all(
    `SELECT name FROM sqlite_master t WHERE type = 'table' AND name NOT LIKE 'sqlite%'
     AND 'account_id' NOT IN (SELECT c.name FROM pragma_table_info(t.name) c)`,
  );

  expect(without).toEqual([{ name: 'sea_tiles' }]);
});
