import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useServices } from '@/context/ServicesContext';

const FAILURE_MESSAGE = 'Couldn’t change the deadline.';

/** Returns a function that inverts `done`. Completing a deadline shows a toast with Undo. */
export function useDoneToggle(done: boolean, setDone: (done: boolean) => Promise<void>): () => Promise<void> {
  const { haptics } = useServices();
  return useAction(async () => {
    await setDone(!done);
    if (done) return;
    haptics.playSuccess();
    showSuccessToast('Marked as done', {
      label: 'Undo',
      onPress: () => void setDone(false).catch((error: unknown) => showErrorToast(error, FAILURE_MESSAGE)),
    });
  }, FAILURE_MESSAGE).run;
}
