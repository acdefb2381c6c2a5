/** expo-sqlite's native half on real SQLite. Its JavaScript half runs unchanged. */
const Sqlite = require('better-sqlite3');

const disk = require('./disk');
const faults = require('./faults');

/** better-sqlite3 throws errors of the first test file that loaded it, which fail `instanceof` here. */
function attempt(source, action) {
  faults.step(source);
  try {
    return action();
  } catch (error) {
    throw new Error(error.message);
  }
}

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async initAsync() {
    this.handle = attempt('open', () => new Sqlite(this.path));
    // On a phone they start off.
    this.handle.pragma('foreign_keys = OFF');
  }
  async execAsync(source) {
    attempt(source, () => this.handle.exec(source));
  }
  async prepareAsync(statement, source) {
    statement.handle = attempt('prepare', () => this.handle.prepare(source));
  }
  async closeAsync() {
    this.handle.close();
  }
}

class NativeStatement {
  async runAsync(_database, byPosition) {
    const { handle } = this;
    const values = Object.values(byPosition).map((value) =>
      Number.isInteger(value) ? BigInt(value) : value,
    );
    const result = attempt(handle.source, () =>
      handle.reader ? handle.raw().all(values) : handle.run(values),
    );
    this.rows = handle.reader ? Array.from(result, (row) => [...row]) : [];
    return {
      changes: result.changes ?? 0,
      lastInsertRowId: 0,
      firstRowValues: this.rows.shift() ?? [],
    };
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return this.handle.columns().map(({ name }) => name);
  }
  async finalizeAsync() {}
}

module.exports = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: disk.sqlite,
  async ensureDatabasePathExistsAsync() {},
};
