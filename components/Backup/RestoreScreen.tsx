import { StackActions, useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { RestoreSources } from '@/components/Recovery/RestoreSources';
import { RestoreSummary } from '@/components/Recovery/RestoreSummary';
import { useRestore } from '@/components/Recovery/useRestore';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useArchive } from '@/context/ArchiveContext';

export function RestoreScreen() {
  const navigation = useNavigation();
  const state = useRestore(useArchive());
  return (
    <Screen title="Restore" leading={<BackButton />}>
      {state.step.name === 'done' ? (
        <RestoreSummary
          result={state.step.result}
          onDone={() => navigation.dispatch(StackActions.popToTop())}
        />
      ) : (
        <>
          <EmptyState
            icon={ArchiveRestore}
            title="Bring your documents back"
            message="Your copy is merged with what is already on this phone, without duplicates."
          />
          <RestoreSources state={state} />
        </>
      )}
    </Screen>
  );
}
