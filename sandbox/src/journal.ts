import { appendFileSync, closeSync, mkdirSync, openSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

export interface Table<Row> {
  get(key: string): Row | undefined;
  set(key: string, row: Row): void;
  /** Oldest first. */
  all(): Row[];
  clear(): void;
}

export interface Journal {
  table<Row>(name: string): Table<Row>;
  close(): void;
}

/** A table's name alone empties it. */
type Entry = [table: string, key?: string, row?: unknown];

export const JOURNAL_FILE = 'sandbox.jsonl';

const NEWLINE = 0x0a;

function readEntries(path: string): Entry[] {
  const bytes = readFileSync(path);
  // A process killed in mid-write leaves half a line, which nobody was told about.
  const whole = bytes.lastIndexOf(NEWLINE) + 1;
  truncateSync(path, whole);
  const lines = bytes.toString('utf8', 0, whole).split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line) as Entry);
}

/** Tables held in memory. Given a folder, each change appends one line to a file that the next start replays. */
export function openJournal(folder?: string): Journal {
  const tables = new Map<string, Map<string, unknown>>();
  let file: number | null = null;

  function rowsOf(name: string): Map<string, unknown> {
    const rows = tables.get(name) ?? new Map<string, unknown>();
    tables.set(name, rows);
    return rows;
  }

  function apply([name, key, row]: Entry): void {
    if (key === undefined) rowsOf(name).clear();
    else rowsOf(name).set(key, row);
  }

  function write(entry: Entry): void {
    if (file !== null) appendFileSync(file, `${JSON.stringify(entry)}\n`);
    apply(entry);
  }

  if (folder) {
    const path = join(folder, JOURNAL_FILE);
    mkdirSync(folder, { recursive: true });
    file = openSync(path, 'a', 0o600);
    readEntries(path).forEach(apply);
  }

  return {
    table<Row>(name: string): Table<Row> {
      const rows = rowsOf(name) as Map<string, Row>;
      return {
        get: (key) => rows.get(key),
        all: () => [...rows.values()],
        set: (key, row) => write([name, key, row]),
        clear: () => write([name]),
      };
    },

    close() {
      if (file !== null) closeSync(file);
      file = null;
    },
  };
}
