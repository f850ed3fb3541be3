import type { DictationOptions, SpeechRecognizer, SpeechSupport } from '@/core/ports/speechRecognizer';
import type { PermissionStatus } from '@/core/ports/system';

interface Dictation extends DictationOptions {
  resolve(): void;
  reject(error: Error): void;
}

export class FakeSpeechRecognizer implements SpeechRecognizer {
  support: SpeechSupport = 'supported';
  permission: PermissionStatus = 'undetermined';
  permissionResponse: PermissionStatus = 'granted';
  private dictation: Dictation | null = null;

  get isListening(): boolean {
    return this.dictation !== null;
  }

  async getSupport(): Promise<SpeechSupport> {
    return this.support;
  }

  async downloadModel(): Promise<void> {
    if (this.support === 'downloadRequired') this.support = 'supported';
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async dictate(options: DictationOptions): Promise<void> {
    if (this.support !== 'supported' || this.permission !== 'granted' || this.isListening) {
      throw new Error(
        `Cannot dictate: support is ${this.support}, permission is ${this.permission}, isListening is ${this.isListening}`,
      );
    }
    await new Promise<void>((resolve, reject) => (this.dictation = { ...options, resolve, reject }));
  }

  stopDictation(): void {
    this.dictation?.resolve();
    this.dictation = null;
  }

  emitTranscript(transcript: string): void {
    if (!this.dictation) throw new Error('emitTranscript requires a running dictation');
    this.dictation.onTranscript(transcript);
  }

  failDictation(): void {
    this.dictation?.reject(new Error('Speech recognition error audio-capture'));
    this.dictation = null;
  }
}
