import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, ScreenContent, ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore, useSharedStore } from '@/context/ArchiveContext';
import { formatCount } from '@/models/formatters';
import { createBatchImportStore } from '@/store/batchImportStore';
import { createReviewQueueStore } from '@/store/reviewQueueStore';
import { BatchFailures, BatchProgress } from './BatchStatus';
import { QueueFooter } from './QueueFooter';
import { QueueRow } from './QueueRow';

function getSubtitle(draftCount: number, failureCount: number): string | undefined {
  if (draftCount === 0) return undefined;
  return failureCount > 0
    ? `${draftCount} unsaved · ${failureCount} not added`
    : formatCount(draftCount, 'unsaved document');
}

/** Lists every unsaved draft, with the progress and failures of a running batch. */
export function ReviewQueueScreen() {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const store = useQueryStore(createReviewQueueStore);
  const { progress, failures, clearFailures } = useSharedStore(createBatchImportStore);
  const isReading = progress !== null;
  const [idsToDiscard, setIdsToDiscard] = useState<string[] | null>(null);
  const { data: items = [] } = store;
  const discard = useAction(async (draftIds: string[]) => {
    await store.discard(draftIds);
    setIdsToDiscard(null);
  });

  const openReview = (draftId: string) => navigation.navigate('Review', { draftId });

  function closeQueue() {
    clearFailures();
    navigation.goBack();
  }

  const emptyState = (
    <EmptyState icon={CircleCheck} title="Nothing left to review">
      <Button label="Done" onPress={closeQueue} />
    </EmptyState>
  );
  const header = (
    <ScreenContent>
      <BatchProgress />
      <QueryContent query={store}>{() => items.length === 0 && !isReading && emptyState}</QueryContent>
    </ScreenContent>
  );

  return (
    <ScreenFrame
      title="To review"
      subtitle={getSubtitle(items.length, failures.length)}
      leading={<BackButton />}
      actions={
        items.length > 0 && (
          <HeaderButton
            icon={Trash2}
            label="Discard all"
            onPress={() => setIdsToDiscard(items.map(({ summary }) => summary.id))}
          />
        )
      }
      footer={
        items.length > 0 && <QueueFooter items={items} onSave={store.saveConfident} onOpen={openReview} />
      }
    >
      <FlashList
        data={items}
        keyExtractor={({ summary }) => summary.id}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={items.length}>
            <QueueRow item={item} onPress={() => openReview(item.summary.id)} />
          </ListCardItem>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={isReading && styles.progressHeader}
        ListFooterComponent={BatchFailures}
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
      {idsToDiscard && (
        <ConfirmSheet
          title={`Discard ${formatCount(idsToDiscard.length, 'unsaved document')}?`}
          message="Your saved documents aren’t affected."
          confirmLabel="Discard"
          isBusy={discard.isBusy}
          onConfirm={() => discard.run(idsToDiscard)}
          onClose={() => setIdsToDiscard(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ progressHeader: { marginBottom: 12 }, footer: { marginTop: 12 } });
