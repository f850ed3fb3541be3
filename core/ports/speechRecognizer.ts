import type { PermissionStatus } from './system';

/** Whether speech can be recognised on this phone without the network. */
export type SpeechSupport = 'supported' | 'downloadRequired' | 'unsupported';

export interface DictationOptions {
  /** Names that the recognizer should prefer. */
  expectedPhrases: string[];
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
}

/** On-device speech recognition. An implementation never sends audio over the network. */
export interface SpeechRecognizer {
  getSupport(): Promise<SpeechSupport>;
  /** Asks the system to download its speech model. The download may finish after the promise resolves. */
  downloadModel(): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Resolves when the speaker pauses, stays silent or `stopDictation` is called. Rejects, without opening the
   * microphone, unless recognition is supported and permitted.
   */
  dictate(options: DictationOptions): Promise<void>;
  stopDictation(): void;
}
