import type { SpeechRecognizer } from '@/core/ports/speechRecognizer';

export function createSpeechRecognizer(): SpeechRecognizer {
  return {};
}
