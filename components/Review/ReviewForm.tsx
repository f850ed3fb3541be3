import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { FieldEditor } from '@/components/Fields/FieldEditor';
import type { FieldName } from '@/components/Fields/fieldLabels';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { useSharedStore } from '@/context/ArchiveContext';
import type { Draft, DraftPage } from '@/core/capture/draft';
import type { DraftReview } from '@/core/capture/draftReview';
import { getFieldRegion, listVisibleFields } from '@/core/capture/fieldCandidates';
import { listUncertainFields, type ProposedFieldName } from '@/core/capture/fieldStatus';
import { createCaptureStore } from '@/store/captureStore';
import { DeadlineOptions } from './DeadlineOptions';
import { DraftPageViewer } from './DraftPageViewer';
import { PageSummary } from './PageSummary';
import { ReviewField } from './ReviewField';

interface ReviewFormProps {
  review: DraftReview;
  isRotating: boolean;
  onRotate(page: DraftPage): void;
  onChange(corrections: Draft['corrections']): void;
}

export function ReviewForm({ review, isRotating, onRotate, onChange }: ReviewFormProps) {
  const navigation = useNavigation();
  const { choosePageSource } = useSharedStore(createCaptureStore);
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const [focusedField, setFocusedField] = useState<ProposedFieldName | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { draft, proposal, duplicate } = review;
  const highlightedField = focusedField ?? listUncertainFields(proposal, draft.corrections)[0] ?? 'amount';
  const region = getFieldRegion(highlightedField, proposal);

  function editField(name: ProposedFieldName) {
    setFocusedField(name);
    setEditedField(name);
  }

  return (
    <>
      <PageSummary
        title={proposal.values.title}
        pages={draft.pages}
        region={region}
        isRotating={isRotating}
        onEditTitle={() => setEditedField('title')}
        onEnlarge={() => setIsViewerOpen(true)}
        onRotate={onRotate}
        onAddPage={() => choosePageSource(draft.id)}
        onArrange={() => navigation.navigate('DraftPages', { draftId: draft.id })}
      />
      {duplicate && (
        <Banner
          icon={Copy}
          tone="warning"
          message={`You already have this file, as “${duplicate.title}”.`}
          action={{
            label: 'Open the saved one',
            onPress: () => navigation.navigate('Document', { documentId: duplicate.id }),
          }}
        />
      )}
      <ListCard>
        {listVisibleFields(proposal).map((name) => (
          <ReviewField
            key={name}
            name={name}
            review={review}
            isFocused={name === focusedField}
            onFocusChange={(isFocused) => setFocusedField(isFocused ? name : null)}
            onEdit={() => editField(name)}
            onEnlarge={() => setIsViewerOpen(true)}
            onChange={onChange}
          />
        ))}
      </ListCard>
      <DeadlineOptions proposal={proposal} onChange={onChange} />
      {editedField && (
        <FieldEditor
          name={editedField}
          values={proposal.values}
          onChange={onChange}
          onClose={() => setEditedField(null)}
        />
      )}
      {isViewerOpen && (
        <DraftPageViewer
          pages={draft.pages}
          initialPageIndex={region?.pageIndex ?? 0}
          region={region}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
