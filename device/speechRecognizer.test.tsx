import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createSpeechRecognizer } from './speechRecognizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    addListener: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  },
}));

const speechModule = jest.mocked(ExpoSpeechRecognitionModule);
const { locale } = new Intl.DateTimeFormat().resolvedOptions();
const options = { expectedPhrases: [], onTranscript: () => undefined };

beforeEach(() => {
  jest.resetAllMocks();
  const listeners = new Map<string, (event: never) => void>();
  const locales = [locale, 'en-US'];
  speechModule.supportsOnDeviceRecognition.mockReturnValue(true);
  speechModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales });
  speechModule.addListener.mockImplementation((name, listener) => {
    listeners.set(name, listener);
    return { remove: () => listeners.delete(name) };
  });
  speechModule.start.mockImplementation(() => listeners.get('end')?.(null as never));
});

test('requires on-device recognition', async () => {
  await createSpeechRecognizer().dictate(options);

  expect(speechModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true }),
  );
});

test('does not start without on-device support', async () => {
  speechModule.supportsOnDeviceRecognition.mockReturnValue(false);

  await expect(createSpeechRecognizer().dictate(options)).rejects.toThrow('unsupported');
  expect(speechModule.start).not.toHaveBeenCalled();
});

test('does not start when no locale is listed, as before Android 13', async () => {
  speechModule.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: [] });

  await expect(createSpeechRecognizer().dictate(options)).rejects.toThrow('unsupported');
  expect(speechModule.start).not.toHaveBeenCalled();
});

test('does not start when stopped during the support check', async () => {
  const recognizer = createSpeechRecognizer();

  const dictation = recognizer.dictate(options);
  recognizer.stopDictation();
  await dictation;

  expect(speechModule.start).not.toHaveBeenCalled();
});
