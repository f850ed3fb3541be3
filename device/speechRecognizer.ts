import { ExpoSpeechRecognitionModule as SpeechModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { DictationOptions, SpeechRecognizer, SpeechSupport } from '@/core/ports/speechRecognizer';

const SILENT_ERROR_CODES = ['aborted', 'interrupted', 'no-speech', 'speech-timeout'];
const MAX_EXPECTED_PHRASE_COUNT = 100;

interface SpeechLocale {
  support: SpeechSupport;
  locale: string;
}

/**
 * `requiresOnDeviceRecognition` alone falls back to the network: on iOS for a locale without an on-device model,
 * and on Android before API level 33. So a locale counts as supported only where neither can happen.
 */
async function findSpeechLocale(): Promise<SpeechLocale> {
  // The app's current locale, which is the only one that `supportsOnDeviceRecognition` tests on iOS.
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  if (!SpeechModule.supportsOnDeviceRecognition()) return { support: 'unsupported', locale };
  const { locales, installedLocales } = await SpeechModule.getSupportedLocales({});
  if (Platform.OS === 'ios')
    return { support: locales.includes(locale) ? 'supported' : 'unsupported', locale };

  // Both lists are empty before API level 33. The query grammar is English.
  const findEnglishLocale = (candidates: string[]) =>
    [locale, 'en-US', ...candidates].find((tag) => tag.startsWith('en-') && candidates.includes(tag));
  const installedLocale = findEnglishLocale(installedLocales);
  if (installedLocale) return { support: 'supported', locale: installedLocale };
  const offeredLocale = findEnglishLocale(locales);
  return offeredLocale
    ? { support: 'downloadRequired', locale: offeredLocale }
    : { support: 'unsupported', locale };
}

function runRecognition(locale: string, { expectedPhrases, onTranscript }: DictationOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscriptions = [
      SpeechModule.addListener('result', ({ results: [result] }) => {
        if (result?.transcript) onTranscript(result.transcript);
      }),
      SpeechModule.addListener('error', ({ error, message }) => {
        if (!SILENT_ERROR_CODES.includes(error))
          reject(new Error(`Speech recognition error ${error}: ${message}`));
      }),
      // The module emits "end" after an error too.
      SpeechModule.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        resolve();
      }),
    ];
    SpeechModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      iosTaskHint: 'search',
      contextualStrings: expectedPhrases.slice(0, MAX_EXPECTED_PHRASE_COUNT),
    });
  });
}

export function createSpeechRecognizer(): SpeechRecognizer {
  let isStopRequested = false;
  return {
    getSupport: async () => (await findSpeechLocale()).support,
    async downloadModel() {
      await SpeechModule.androidTriggerOfflineModelDownload({ locale: (await findSpeechLocale()).locale });
    },
    // On-device recognition needs no speech permission on iOS, only the microphone's.
    getPermission: async () => (await SpeechModule.getMicrophonePermissionsAsync()).status,
    requestPermission: async () => (await SpeechModule.requestMicrophonePermissionsAsync()).status,
    async dictate(options) {
      isStopRequested = false;
      const { support, locale } = await findSpeechLocale();
      if (support !== 'supported') throw new Error(`On-device recognition of ${locale} is ${support}`);
      if (!isStopRequested) await runRecognition(locale, options);
    },
    stopDictation() {
      isStopRequested = true;
      SpeechModule.stop();
    },
  };
}
