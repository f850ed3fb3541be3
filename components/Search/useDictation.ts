import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from '@/components/ui/useAction';
import { useArchive, useSharedStore } from '@/context/ArchiveContext';
import { createDictationStore } from '@/store/dictationStore';

/** Listens only while the screen is focused and the app is in the foreground. */
export function useDictation(onTranscript: (transcript: string) => void) {
  const { appLifecycle } = useArchive().services;
  const { availability, isListening, checkAvailability, startDictation, finishDictation, cancelDictation } =
    useSharedStore(createDictationStore);
  const start = useAction(() => startDictation(onTranscript), 'Couldn’t listen. Please try again.');

  useFocusEffect(
    useCallback(() => {
      void checkAvailability();
      const unsubscribe = appLifecycle.subscribe((state) => {
        if (state === 'active') void checkAvailability();
        if (state === 'background') cancelDictation();
      });
      return () => {
        unsubscribe();
        cancelDictation();
      };
    }, [appLifecycle, cancelDictation, checkAvailability]),
  );

  function toggleDictation(): void {
    Keyboard.dismiss();
    if (isListening) finishDictation();
    else void start.run();
  }

  return { isAvailable: availability === 'supported', isListening, toggleDictation, cancelDictation };
}
