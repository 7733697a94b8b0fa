import { type SQLiteDatabase, openDatabaseSync } from 'expo-sqlite';
import type { DeviceStore } from './types';

let opened: SQLiteDatabase | undefined;

function database(): SQLiteDatabase {
  if (!opened) {
    opened = openDatabaseSync('fleet.db');
    opened.execSync(`
      PRAGMA journal_mode = WAL;
      CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
    `);
  }
  return opened;
}

/** Every key that starts with a prefix sorts between it and this. */
const endOf = (prefix: string): string => `${prefix}\uffff`;

function select<Value>(from: string, to: string): Value[] {
  return database()
    .getAllSync<{
      json: string;
    }>('SELECT json FROM entries WHERE key BETWEEN ? AND ? ORDER BY key', [from, to])
    .map((row) => JSON.parse(row.json));
}

function erase(from: string, to: string): void {
  database().runSync('DELETE FROM entries WHERE key BETWEEN ? AND ?', [from, to]);
}

export const deviceStore: DeviceStore = {
  find: <Value>(key: string) => select<Value>(key, key).at(0),
  list: (prefix) => select(prefix, endOf(prefix)),
  save(key, value) {
    database().runSync('INSERT OR REPLACE INTO entries VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  },
  remove: (key) => erase(key, key),
  removeAll: (prefix) => erase(prefix, endOf(prefix)),
};
