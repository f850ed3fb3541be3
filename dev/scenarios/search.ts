import type { Scenario } from './scenario';

export const SEARCH_SCENARIOS: Record<string, Scenario> = {
  'microphone-denied': (services) => (services.speechRecognizer.permission = 'denied'),
  'speech-unsupported': (services) => (services.speechRecognizer.support = 'unsupported'),
  'speech-download-required': (services) => (services.speechRecognizer.support = 'downloadRequired'),
};
