/**
 * `failure`: one write throws. `fullDisk`: from one write on, every write that needs space throws.
 * `crash`: from one write on, nothing has an effect, so neither a rollback nor a cleanup runs.
 */
export type FaultKind = 'failure' | 'fullDisk' | 'crash';

const WRITE_STATEMENT = /^\s*(BEGIN|COMMIT|CREATE|DELETE|INSERT|UPDATE)/i;

/** Intercepts every file, database, secure-storage and iCloud write of `services`. */
export class FaultInjector {
  /** The writes since `start`. */
  readonly writeNames: string[] = [];
  private fault: { kind: FaultKind; writeIndex: number } | null = null;
  private rollBack = async () => undefined;

  constructor({ databaseDriver, fileSystem, secureStorage, syncKeychain, syncStore }) {
    for (const methodName of ['put', 'delete']) this.interceptMethod(syncStore, methodName, false);
    for (const methodName of ['set', 'delete']) this.interceptMethod(syncKeychain, methodName, false);
    this.interceptMethod(secureStorage, 'set', true);
    this.interceptMethod(secureStorage, 'delete', false);
    this.interceptMethod(databaseDriver, 'delete', false);
    this.interceptMethod(fileSystem, 'delete', false);
    this.interceptWriters(fileSystem);
    this.interceptConnections(databaseDriver);
  }

  start(kind: FaultKind, writeIndex: number): void {
    this.writeNames.length = 0;
    this.fault = { kind, writeIndex };
  }

  /** After a crash it rolls back the open transaction, as SQLite's recovery does. */
  async stop(): Promise<void> {
    if (this.fault?.kind === 'crash') await this.rollBack();
    this.fault = null;
  }

  private recordWrite(name: string, needsSpace: boolean): void {
    if (!this.fault) return;
    const { kind, writeIndex } = this.fault;
    const currentIndex = this.writeNames.push(name) - 1;
    if (kind === 'failure' && currentIndex === writeIndex) throw new Error(`EIO in ${name}`);
    if (kind === 'fullDisk' && currentIndex >= writeIndex && needsSpace) throw new Error(`ENOSPC in ${name}`);
    this.throwIfCrashed();
  }

  private throwIfCrashed(): void {
    if (this.fault?.kind === 'crash' && this.writeNames.length > this.fault.writeIndex)
      throw new Error('The process has ended');
  }

  private interceptMethod(target, methodName: string, needsSpace: boolean): void {
    const method = target[methodName].bind(target);
    target[methodName] = (...args) => {
      this.recordWrite(`${target.constructor.name}.${methodName}`, needsSpace);
      return method(...args);
    };
  }

  private interceptWriters(fileSystem): void {
    const openWriter = fileSystem.openWriter.bind(fileSystem);
    fileSystem.openWriter = (uri) => {
      this.recordWrite('openWriter', true);
      const writer = openWriter(uri);
      this.interceptMethod(writer, 'write', true);
      this.interceptMethod(writer, 'close', true);
      return writer;
    };
  }

  private interceptConnections(databaseDriver): void {
    const open = databaseDriver.open.bind(databaseDriver);
    databaseDriver.open = async (keyHex) => {
      const connection = await open(keyHex);
      this.rollBack = () => connection.execute('ROLLBACK').catch(() => undefined);
      const intercept = (methodName) => async (sql, parameters) => {
        if (WRITE_STATEMENT.test(sql)) this.recordWrite(sql.trim().slice(0, 40), !sql.startsWith('BEGIN'));
        this.throwIfCrashed();
        return connection[methodName](sql, parameters);
      };
      const close = async () => {
        this.throwIfCrashed();
        await connection.close();
      };
      return { execute: intercept('execute'), query: intercept('query'), close };
    };
  }
}
