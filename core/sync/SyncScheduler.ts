import type { Archive } from '@/core/archive/Archive';
import { coalesceCalls } from '@/core/async';
import { CancellationError } from '@/core/errors';
import { SyncStoreError } from '@/core/ports/syncStore';
import type { Unsubscribe } from '@/core/ports/system';
import { raiseClock } from '@/core/records/logicalClock';
import { cancelBackgroundTransfers } from '@/core/records/transferQueue';
import { getSyncMessage, RemoteCopyReplacedError } from './syncErrors';
import { synchronizeArchive } from './synchronizeArchive';
import { notifySubscribers } from './syncRun';
import { getPendingClock, getSyncSettings, replaceSyncState } from './syncState';

export const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
export const CHANGE_DEBOUNCE_MS = 1_000;
const POLL_INTERVAL_MS = 5 * 60_000;

export interface SyncActivity {
  phase: 'idle' | 'running' | 'offline' | 'retrying' | 'failed';
  /** The completed fraction of the current download or upload. */
  progress: number;
  /** The reason for the last failure, in the user's words. */
  failureMessage: string | null;
}

/** Decides when sync runs: at launch, after a change, on a connection, in the foreground, and on retry. */
export class SyncScheduler {
  private isStarted = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private wasActive = false;
  /** Changes up to this clock have been given to a run. */
  private scheduledClock = -1;
  private readonly requestRun = coalesceCalls(() => this.run().catch((error) => this.handleFailure(error)));

  constructor(
    private readonly archive: Archive,
    private readonly onActivity: (activity: Partial<SyncActivity>) => void,
  ) {}

  start(): Unsubscribe {
    const { database, services } = this.archive;
    const subscriptions = [
      // A write can be the last one before the database closes.
      database.subscribe(() => void this.handleWrite().catch(() => undefined)),
      services.network.subscribe(() => void this.runNow()),
      services.appLifecycle.subscribe((state) => state === 'active' && void this.runNow()),
    ];
    this.isStarted = true;
    void this.runNow();
    return () => {
      this.isStarted = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(this.timer);
      cancelBackgroundTransfers(this.archive);
    };
  }

  /** Starts a run with a new set of retries. It never rejects. */
  runNow(): Promise<void> {
    this.retryCount = 0;
    return this.requestRun();
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => void this.requestRun(), delayMs);
  }

  private async handleWrite(): Promise<void> {
    const { isActive } = await getSyncSettings(this.archive.database);
    const wasActivated = isActive && !this.wasActive;
    this.wasActive = isActive;
    if (wasActivated) return this.runNow();
    if (!isActive || this.retryCount > 0) return;
    const pendingClock = await getPendingClock(this.archive.database);
    if (pendingClock !== null && pendingClock > this.scheduledClock) this.scheduleRun(CHANGE_DEBOUNCE_MS);
  }

  private async run(): Promise<void> {
    const { database, services } = this.archive;
    clearTimeout(this.timer);
    if (!this.isStarted) return;
    // Also while offline or off, so that edits carry roughly the time at which they were made.
    await raiseClock(database, services.clock.getNow().getTime());
    this.wasActive = (await getSyncSettings(database)).isActive;
    if (!this.wasActive) return this.onActivity({ phase: 'idle' });
    this.scheduledClock = (await getPendingClock(database)) ?? this.scheduledClock;
    if (!(await services.network.isOnline())) {
      this.retryCount = 0;
      return this.onActivity({
        phase: 'offline',
        failureMessage: getSyncMessage(new SyncStoreError('offline')),
      });
    }
    if (await replaceSyncState(database, 'error', 'pending')) await notifySubscribers(this.archive);
    this.onActivity({ phase: 'running', progress: 0 });
    await synchronizeArchive(this.archive, (progress) => this.onActivity({ progress }));
    this.retryCount = 0;
    this.onActivity({ phase: 'idle', failureMessage: null });
    this.scheduleRun(POLL_INTERVAL_MS);
    await this.handleWrite();
  }

  private async handleFailure(error: unknown): Promise<void> {
    if (error instanceof CancellationError) return this.scheduleRun(0);
    const failureMessage = getSyncMessage(error);
    const retryDelayMs =
      error instanceof RemoteCopyReplacedError ? undefined : RETRY_DELAYS_MS[this.retryCount];
    if (retryDelayMs !== undefined) {
      this.retryCount++;
      this.onActivity({ phase: 'retrying', failureMessage });
      return this.scheduleRun(retryDelayMs);
    }
    this.retryCount = 0;
    this.scheduleRun(POLL_INTERVAL_MS);
    this.onActivity({ phase: 'failed', failureMessage });
    // The failure may be the database's own, and is already reported.
    await this.archive.database
      .write(async (transaction) => {
        this.scheduledClock = (await getPendingClock(transaction)) ?? this.scheduledClock;
        await replaceSyncState(transaction, 'pending', 'error');
      })
      .catch(() => undefined);
  }
}
