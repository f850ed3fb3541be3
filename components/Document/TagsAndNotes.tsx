import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextSheet } from '@/components/ui/TextSheet';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import type { Document } from '@/models/document';
import type { DocumentState } from '@/store/documentStore';
import { TagSheet } from './TagSheet';

export function TagsAndNotes({
  document: { tags, notes },
  store,
}: {
  document: Document;
  store: DocumentState;
}) {
  const [openSheet, setOpenSheet] = useState<'tag' | 'notes' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const addTag = useAction(async (tag: string) => {
    await store.addTag(tag);
    closeSheet();
  }, 'Couldn’t add the tag.');
  const removeTag = useAction(async (tag: string) => {
    await store.removeTag(tag);
    showSuccessToast(`Removed “${tag}”`, {
      label: 'Undo',
      onPress: () => store.addTag(tag).catch(showErrorToast),
    });
  }, 'Couldn’t remove the tag.');
  const saveNotes = useAction(async (text: string) => {
    await store.updateDocument({ notes: text });
    closeSheet();
  }, 'Couldn’t save the note.');

  return (
    <>
      <ChipRow>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Remove tag ${tag}`}
            trailingIcon={X}
            onPress={() => removeTag.run(tag)}
          />
        ))}
        <Chip
          label="Tag"
          accessibilityLabel="Add a tag"
          icon={Plus}
          isAccented
          onPress={() => setOpenSheet('tag')}
        />
        {notes === '' && (
          <Chip
            label="Note"
            accessibilityLabel="Add a note"
            icon={Plus}
            isAccented
            onPress={() => setOpenSheet('notes')}
          />
        )}
      </ChipRow>
      {notes !== '' && (
        <Touchable accessibilityHint="Edits the note" onPress={() => setOpenSheet('notes')}>
          <Card style={styles.notes}>
            <AppText variant="label" color="secondaryText">
              Note
            </AppText>
            <AppText>{notes}</AppText>
          </Card>
        </Touchable>
      )}
      {openSheet === 'tag' && <TagSheet documentTags={tags} onSubmit={addTag.run} onClose={closeSheet} />}
      {openSheet === 'notes' && (
        <TextSheet
          title="Note"
          label="Anything to remember"
          initialText={notes}
          submitLabel="Save"
          inputProps={{ multiline: true }}
          onSubmit={saveNotes.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notes: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 } });
