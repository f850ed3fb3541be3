import { readFileBytes } from '@/core/files/fileChunks';
import type { FilePicker, PickedFile } from '@/core/ports/filePicker';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { SecureStorage } from '@/core/ports/secureStorage';
import type { ShareSheet } from '@/core/ports/shareSheet';
import type {
  AppLifecycle,
  AppState,
  Clock,
  Network,
  SystemSettings,
  Unsubscribe,
} from '@/core/ports/system';

class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

/** Follows the system time until `setNow` fixes it. */
export class FakeClock implements Clock {
  private fixedTime: number | null = null;
  private rewoundMs = 0;

  getNow(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }

  getElapsedMs(): number {
    return this.getNow().getTime() + this.rewoundMs;
  }

  /** A later time simulates time passing; an earlier one, a clock that was set back. */
  setNow(now: Date): void {
    this.rewoundMs += Math.max(0, this.getNow().getTime() - now.getTime());
    this.fixedTime = now.getTime();
  }
}

export class FakeAppLifecycle extends FakeEventSource<AppState> implements AppLifecycle {
  private state: AppState = 'active';

  getState(): AppState {
    return this.state;
  }

  setState(state: AppState): void {
    this.state = state;
    this.emit(state);
  }
}

export class FakeNetwork extends FakeEventSource<boolean> implements Network {
  private isConnected = true;

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.emit(isOnline);
  }
}

export class FakeSecureStorage implements SecureStorage {
  readonly values = new Map<string, string>();

  async get(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) throw new RangeError(`key must match [\\w.-]+, received ${key}`);
    this.values.set(key, value);
  }

  async delete(key: string): Promise<void> {
    this.values.delete(key);
  }
}

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async open(): Promise<void> {
    this.openCount++;
  }
}

/** Returns `nextFiles` once. */
export class FakeFilePicker implements FilePicker {
  nextFiles: PickedFile[] = [];

  async pickFiles(): Promise<PickedFile[]> {
    return this.nextFiles.splice(0);
  }

  pickPhotos(): Promise<PickedFile[]> {
    return this.pickFiles();
  }
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeShareSheet extends FakeEventSource<SharedFile> implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileSystem: FileSystem) {
    super();
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    // Android's file provider serves only the app's own directories, and the data directory holds ciphertext.
    if (!uri.startsWith(`${this.fileSystem.temporaryDirectory}/`)) {
      throw new RangeError(`uri must be in the temporary directory, received ${uri}`);
    }
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    const sharedFile = { name, mimeType, bytes: readFileBytes(this.fileSystem, uri) };
    this.sharedFiles.push(sharedFile);
    this.emit(sharedFile);
  }
}
