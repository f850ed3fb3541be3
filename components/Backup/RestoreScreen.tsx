import { StackActions, useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { RestoreSources } from '@/components/Recovery/RestoreSources';
import { RestoreSummary } from '@/components/Recovery/RestoreSummary';
import { useRestore } from '@/components/Recovery/useRestore';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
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
          <Card>
            <ListRow
              icon={ArchiveRestore}
              title="Bring your documents back"
              subtitle="Your copy is merged with what is already on this phone, without duplicates."
            />
          </Card>
          <RestoreSources state={state} />
        </>
      )}
    </Screen>
  );
}
