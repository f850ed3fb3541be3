import { useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { useQueryStore } from '@/context/ArchiveContext';
import { validateTag } from '@/core/documents/documentValidation';
import { createTagStore } from '@/store/documentStore';

const MAX_SUGGESTION_COUNT = 6;

interface TagSheetProps {
  documentTags: string[];
  onSubmit(tag: string): void;
  onClose(): void;
}

/** Takes a new tag, and suggests those of other documents. */
export function TagSheet({ documentTags, onSubmit, onClose }: TagSheetProps) {
  const { data: archiveTags = [] } = useQueryStore(createTagStore);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const suggestions = archiveTags
    .filter((tag) => !documentTags.includes(tag) && tag.toLowerCase().includes(text.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);

  function submitText() {
    const tagError = validateTag(text);
    setError(tagError);
    if (tagError === null) onSubmit(text);
  }

  return (
    <BottomSheet title="Add a tag" onClose={onClose} isDismissible={text === ''}>
      <TextField
        autoFocus
        label="Tag"
        placeholder="Tax 2026, Holiday home…"
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ChipRow>
        {suggestions.map((tag) => (
          <Chip key={tag} label={tag} onPress={() => onSubmit(tag)} />
        ))}
      </ChipRow>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Add tag" onPress={submitText} />
      </ButtonRow>
    </BottomSheet>
  );
}
