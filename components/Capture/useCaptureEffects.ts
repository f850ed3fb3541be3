import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showErrorToast } from '@/components/ui/toasts';
import { useSharedStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { createCaptureStore } from '@/store/captureStore';

export function useCaptureNavigation(): void {
  const navigation = useNavigation();
  const { destination, clearDestination } = useSharedStore(createCaptureStore);
  useEffect(() => {
    if (!destination) return;
    clearDestination();
    // A share can arrive while another draft's Review is open, and `navigate` would reuse that screen.
    if (destination.screen === 'ReviewQueue') navigation.navigate('ReviewQueue');
    else navigation.dispatch(StackActions.push(destination.screen, destination.params));
  }, [destination, clearDestination, navigation]);
}

/** A share either launches the app or brings it to the foreground. */
export function useIncomingShares(): void {
  const { appLifecycle } = useServices();
  const { importIncomingShare } = useSharedStore(createCaptureStore);
  useEffect(() => {
    const importShare = () =>
      importIncomingShare().catch((error: unknown) =>
        showErrorToast(error, 'Couldn’t open the shared file.'),
      );
    void importShare();
    return appLifecycle.subscribe((state) => state === 'active' && void importShare());
  }, [appLifecycle, importIncomingShare]);
}
