import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAction } from '@/components/ui/useAction';
import { useArchive } from '@/context/ArchiveContext';
import { FreeLimitError, isLicensed } from '@/core/license/license';

/** Like `useAction`, but opens Purchase at the free limit, and runs `save` again if the user returns licensed. */
export function useSaveAction(save: () => Promise<void>, failureMessage: string) {
  const navigation = useNavigation();
  const { database } = useArchive();
  const isAwaitingLicense = useRef(false);
  const action = useAction(
    () =>
      save().catch((error: unknown) => {
        if (!(error instanceof FreeLimitError)) throw error;
        isAwaitingLicense.current = true;
        navigation.navigate('Purchase');
      }),
    failureMessage,
  );
  const resumeSave = useEffectEvent(async () => {
    if (!isAwaitingLicense.current) return;
    isAwaitingLicense.current = false;
    if (await isLicensed(database)) await action.run();
  });
  useEffect(() => navigation.addListener('focus', () => void resumeSave()), [navigation]);
  return action;
}
