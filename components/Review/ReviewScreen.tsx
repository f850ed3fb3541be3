import { StackActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, CloseButton, Screen } from '@/components/ui/Screen';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { getReviewStatus, type DraftReview } from '@/core/capture/draftReview';
import { listUncertainFields } from '@/core/capture/fieldStatus';
import { createReviewStore } from '@/store/reviewStore';
import { LeaveDraftGuard } from './LeaveDraftGuard';
import { ReminderNote } from './ReminderNote';
import { ReviewForm } from './ReviewForm';
import { useSaveAction } from './useSaveAction';

function getSubtitle(review: DraftReview): string {
  const uncertainCount = listUncertainFields(review.proposal, review.draft.corrections).length;
  switch (getReviewStatus(review)) {
    case 'duplicate':
      return 'Already in your library';
    case 'uncertain':
      return uncertainCount === 1 ? 'One thing to check' : `${uncertainCount} things to check`;
    case 'incomplete':
      return 'Some details weren’t found';
    case 'confident':
      return 'Ready to save';
  }
}

function useIsOpenedFromQueue(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name === 'ReviewQueue',
  );
}

export function ReviewScreen({ draftId }: { draftId: string }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isInQueue = useIsOpenedFromQueue();
  const store = useQueryStore(createReviewStore, draftId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { data: review } = store;
  const binderName = review?.proposal.values.binder.name;
  const rotate = useAction(store.rotatePage, 'Couldn’t rotate this page.');
  const discard = useAction(async () => {
    await store.discard();
    setIsConfirmingDiscard(false);
    navigation.goBack();
  });
  const save = useSaveAction(async () => {
    await store.save();
    haptics.playSuccess();
    if (!isInQueue) return navigation.dispatch(StackActions.replace('Document', { documentId: draftId }));
    showSuccessToast(`Saved to ${binderName}`);
    navigation.goBack();
  }, 'Couldn’t save. Your document is still here.');

  const footer = review && (
    <>
      <ReminderNote reminderTimes={review.reminderTimes} />
      <Button
        label={`Save to ${binderName}`}
        isBusy={save.isBusy}
        isDisabled={rotate.isBusy}
        onPress={save.run}
      />
    </>
  );

  return (
    <Screen
      title="Review"
      subtitle={review ? getSubtitle(review) : undefined}
      leading={isInQueue ? <BackButton /> : <CloseButton />}
      actions={
        isInQueue && (
          <HeaderButton icon={Trash2} label="Discard document" onPress={() => setIsConfirmingDiscard(true)} />
        )
      }
      footer={footer}
    >
      <QueryContent query={store}>
        {(loadedReview) =>
          loadedReview ? (
            <ReviewForm
              review={loadedReview}
              isRotating={rotate.isBusy}
              onRotate={rotate.run}
              onChange={(corrections) => store.correctValues(corrections).catch(showErrorToast)}
            />
          ) : (
            <EmptyState icon={CircleCheck} title="Nothing left to review" />
          )
        }
      </QueryContent>
      <LeaveDraftGuard isEnabled={!isInQueue && review !== null} onDiscard={store.discard} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this document?"
          message="It hasn’t been saved yet."
          confirmLabel="Discard"
          onConfirm={discard.run}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
