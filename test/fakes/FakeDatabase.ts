import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, SqlValue } from '../../src/services/database/database';

/** Real SQLite in memory, with switches for failing and slow writes. */
export class FakeDatabase implements Database {
  private pendingWrites: Promise<void> = Promise.resolve();
  private isReadFailing = false;

  private constructor(private readonly sqlite: SqlJsDatabase) {}

  /** `sql` is the state of the file before the app opens it. */
  static async create(sql = ''): Promise<FakeDatabase> {
    const sqlite = new (await initSqlJs()).Database();
    sqlite.exec(sql);
    return new FakeDatabase(sqlite);
  }

  /** SQLite itself then rejects every statement that would change the file. */
  setWritesFailing(isFailing: boolean): void {
    this.sqlite.exec(`PRAGMA query_only = ${isFailing}`);
  }

  setReadsFailing(isFailing: boolean): void {
    this.isReadFailing = isFailing;
  }

  /** Holds every `runAsync` call until the returned function is called. */
  suspendWrites(): () => void {
    let resumeWrites = () => {};
    this.pendingWrites = new Promise((resolve) => {
      resumeWrites = resolve;
    });
    return resumeWrites;
  }

  selectRows<Row = Record<string, SqlValue>>(sql: string, params: SqlValue[] = []): Row[] {
    const statement = this.sqlite.prepare(sql, params);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  /** The schema version and every row of every table. */
  dumpContents() {
    const tables = this.selectRows<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'table'");
    return {
      schemaVersion: this.selectRows('PRAGMA user_version')[0]?.user_version,
      tables: Object.fromEntries(tables.map(({ name }) => [name, this.selectRows(`SELECT * FROM ${name}`)])),
    };
  }

  async execAsync(sql: string): Promise<void> {
    this.sqlite.exec(sql);
  }

  async runAsync(sql: string, params: SqlValue[]): Promise<void> {
    await this.pendingWrites;
    this.sqlite.run(sql, params);
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    if (this.isReadFailing) throw new Error('disk I/O error');
    return this.selectRows<Row>(sql, params);
  }

  async withTransactionAsync(task: () => Promise<void>): Promise<void> {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }
}
