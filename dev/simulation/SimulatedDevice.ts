import { hash } from 'node:crypto';
import type { Archive } from '@/core/archive/Archive';
import { openArchive } from '@/core/archive/openArchive';
import { concatBytes, encodeHex, encodeUtf8 } from '@/core/bytes';
import { setSetting } from '@/core/database/settings';
import { LICENSE_SETTING } from '@/core/license/license';
import type { DatabaseDriver, SqlConnection } from '@/core/ports/databaseDriver';
import type { Services } from '@/core/ports/services';
import { SyncStoreError, type SyncStore } from '@/core/ports/syncStore';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import type { FakeSyncKeychain } from '../fakes/FakeSyncKeychain';
import type { FakeSyncStore } from '../FakeSyncStore';
import { createNodeServices } from '../node/createNodeServices';
import type { Random } from './Random';

export interface SimulatedAccount {
  random: Random;
  syncStore: FakeSyncStore;
  syncKeychain: FakeSyncKeychain;
  createDriver?(): DatabaseDriver;
}

export interface Faults {
  /** The process dies at this port call from now: the call and all later ones throw. */
  callsUntilCrash: number;
  outageProbability: number;
  /** The probability that a listing omits a blob. */
  omissionProbability: number;
}

const NO_FAULTS: Faults = { callsUntilCrash: Infinity, outageProbability: 0, omissionProbability: 0 };

/** A phone with the real core on real SQLite, whose database, files and sync store can fail at any call. */
export class SimulatedDevice {
  readonly fileSystem = new MemoryFileSystem();
  readonly baseServices = createNodeServices(this.fileSystem);
  faults = { ...NO_FAULTS };
  archive!: Archive;
  private connection!: SqlConnection;

  private constructor(private readonly account: SimulatedAccount) {}

  static async create(account: SimulatedAccount): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(account);
    device.archive = await openArchive(device.createServices());
    await setSetting(device.archive.database, LICENSE_SETTING, { unlocked: true, verifiedAt: null });
    return device;
  }

  hasCrashed(): boolean {
    return this.faults.callsUntilCrash < 0;
  }

  /** Clears the faults, and relaunches after a crash, which loses the open transaction. */
  async recover(): Promise<void> {
    const hasCrashed = this.hasCrashed();
    this.faults = { ...NO_FAULTS };
    if (!hasCrashed) return;
    await this.connection.execute('ROLLBACK').catch(() => undefined);
    this.archive = await openArchive(this.archive.services);
  }

  private countCall(): void {
    if (--this.faults.callsUntilCrash < 0) throw new Error('Simulated crash');
  }

  /** A store call takes a random time, and can fail before or after it takes effect. */
  private async callStore<Result>(call: (syncStore: SyncStore) => Promise<Result>): Promise<Result> {
    const { random, syncStore } = this.account;
    const simulateNetwork = async () => {
      for (let tickCount = random.getInteger(40); tickCount > 0; tickCount--) await null;
      this.countCall();
      if (random.getBoolean(this.faults.outageProbability)) throw new SyncStoreError('unavailable');
    };
    await simulateNetwork();
    const result = await call(syncStore);
    await simulateNetwork();
    return result;
  }

  private createServices(): Services {
    const { random, syncKeychain } = this.account;
    const { crypto } = this.baseServices;
    const databaseDriver = this.account.createDriver?.() ?? this.baseServices.databaseDriver;
    const withCrash =
      <Arguments extends unknown[], Result>(call: (...args: Arguments) => Result) =>
      (...args: Arguments) => {
        this.countCall();
        return call(...args);
      };
    const { fileSystem } = this;
    fileSystem.openWriter = withCrash(fileSystem.openWriter.bind(fileSystem));
    fileSystem.delete = withCrash(fileSystem.delete.bind(fileSystem));
    const openDatabase = databaseDriver.open.bind(databaseDriver);
    databaseDriver.open = async (keyHex) => {
      this.connection = await openDatabase(keyHex);
      const { execute, query, close } = this.connection;
      return {
        execute: async (script) => withCrash(execute)(script),
        query: async (sql, parameters) => withCrash(query)(sql, parameters),
        close,
      };
    };
    return {
      ...this.baseServices,
      databaseDriver,
      syncKeychain,
      crypto: {
        ...crypto,
        getRandomBytes: (byteCount) => random.getBytes(byteCount),
        createUuid: () => encodeHex(random.getBytes(16)).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
        // HKDF and scrypt would take longer than the rest of a seed.
        deriveKey: (key, info) => hash('sha256', concatBytes([key, encodeUtf8(info)]), 'buffer'),
        derivePassphraseKey: async (_passphrase, salt) => crypto.deriveKey(salt, 'simulation'),
      },
      syncStore: {
        put: (id, bytes) => this.callStore((store) => store.put(id, bytes)),
        get: (id) => this.callStore((store) => store.get(id)),
        delete: (id) => this.callStore((store) => store.delete(id)),
        list: async () =>
          random
            .shuffleItems(await this.callStore((store) => store.list()))
            .filter(() => !random.getBoolean(this.faults.omissionProbability)),
      },
    };
  }
}
