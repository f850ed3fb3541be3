import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { UserFacingError } from '@/core/errors';
import { listKnownSenders } from '@/core/filing/knownSenders';
import type { SpeechSupport } from '@/core/ports/speechRecognizer';

export type DictationAvailability = SpeechSupport | 'denied';

interface DictationState {
  /** Undefined until the first check completes. */
  availability: DictationAvailability | undefined;
  isListening: boolean;
  /** What the current dictation has recognised so far. */
  transcript: string;
  checkAvailability(): Promise<void>;
  downloadModel(): Promise<void>;
  /** Asks for the microphone if necessary, and resolves when listening ends. */
  startDictation(onTranscript: (transcript: string) => void): Promise<void>;
  /** Stops listening. The recognizer may still deliver its final transcript. */
  finishDictation(): void;
  /** Stops listening and ignores later transcripts. */
  cancelDictation(): void;
}

export function createDictationStore({ database, services: { speechRecognizer } }: Archive) {
  let outcome: 'silent' | 'transcribed' | 'stopped' | 'cancelled' = 'silent';

  async function getAvailability(): Promise<DictationAvailability> {
    const support = await speechRecognizer.getSupport();
    if (support === 'unsupported') return support;
    return (await speechRecognizer.getPermission()) === 'denied' ? 'denied' : support;
  }

  async function listenForTranscripts(onTranscript: (transcript: string) => void): Promise<void> {
    const expectedPhrases = await listKnownSenders(database);
    if (outcome !== 'silent') return;
    await speechRecognizer.dictate({
      expectedPhrases,
      onTranscript(transcript) {
        if (outcome === 'cancelled') return;
        outcome = 'transcribed';
        onTranscript(transcript);
      },
    });
    if (outcome === 'silent') {
      throw new UserFacingError(
        'Dictation ended without a transcript',
        'Didn’t catch that. Tap the microphone and try again.',
      );
    }
  }

  return createStore<DictationState>((set, get) => {
    function stopDictation(reason: 'stopped' | 'cancelled'): void {
      if (!get().isListening) return;
      outcome = reason;
      speechRecognizer.stopDictation();
    }

    return {
      availability: undefined,
      isListening: false,
      transcript: '',
      async checkAvailability() {
        set({ availability: await getAvailability().catch(() => 'unsupported' as const) });
      },
      async downloadModel() {
        await speechRecognizer.downloadModel();
        await get().checkAvailability();
      },
      async startDictation(onTranscript) {
        await speechRecognizer.requestPermission();
        await get().checkAvailability();
        if (get().availability !== 'supported' || get().isListening) return;
        outcome = 'silent';
        set({ isListening: true, transcript: '' });
        await listenForTranscripts((transcript) => {
          set({ transcript });
          onTranscript(transcript);
        }).finally(() => set({ isListening: false }));
      },
      finishDictation: () => stopDictation('stopped'),
      cancelDictation: () => stopDictation('cancelled'),
    };
  });
}
