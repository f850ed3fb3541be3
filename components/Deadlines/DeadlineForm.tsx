import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardGuard, leaveScreen } from '@/components/ui/DiscardGuard';
import { ListRow } from '@/components/ui/ListRow';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { validateDeadline, validateLeadDays } from '@/core/deadlines/deadlineValidation';
import type { DeadlineInput } from '@/models/deadline';
import type { DeadlineEditorData, DeadlineEditorState } from '@/store/deadlineEditorStore';
import { DeadlineFields } from './DeadlineFields';
import { EventActions } from './EventActions';
import { NotificationBanner } from './NotificationBanner';
import { useDoneToggle } from './useDoneToggle';

export function DeadlineForm({ editor, data }: { editor: DeadlineEditorState; data: DeadlineEditorData }) {
  const navigation = useNavigation();
  const { deadline, storedInput, documentTitle, binderColour } = data;
  const [changes, setChanges] = useState<Partial<DeadlineInput>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isDone = deadline?.done ?? false;
  const toggleDone = useDoneToggle(isDone, editor.setDone);
  const input = { ...storedInput, ...changes };
  const errors = validateDeadline(input);
  const hasChanges = JSON.stringify({ ...input, title: input.title.trim() }) !== JSON.stringify(storedInput);

  function updateInput(newChanges: Partial<DeadlineInput>) {
    // Turning the reminder off hides the lead time, whose error could then not be corrected.
    const isLeadDaysReset = newChanges.notify === false && validateLeadDays(input.leadDays) !== undefined;
    setChanges((current) => ({
      ...current,
      ...newChanges,
      ...(isLeadDaysReset && { leadDays: storedInput.leadDays }),
    }));
  }

  async function saveChanges(): Promise<void> {
    setIsSubmitted(true);
    if (hasChanges || !deadline) await editor.save(input);
  }

  const save = useAction(async () => {
    await saveChanges();
    leaveScreen(navigation);
  }, 'Couldn’t save the deadline.');
  const remove = useAction(async () => {
    await editor.remove();
    leaveScreen(navigation);
  }, 'Couldn’t delete the deadline.');

  return (
    <Screen
      title={deadline ? 'Edit deadline' : 'New deadline'}
      subtitle={documentTitle}
      binderColour={binderColour}
      leading={<CloseButton />}
      footer={<Button label="Save deadline" isBusy={save.isBusy} onPress={save.run} />}
    >
      <DeadlineFields
        input={input}
        errors={isSubmitted ? errors : { leadDays: errors.leadDays }}
        isDone={isDone}
        onChange={updateInput}
      />
      {input.notify && <NotificationBanner />}
      <EventActions editor={editor} hasChanges={hasChanges} saveChanges={saveChanges} />
      {deadline && (
        <ListCard>
          <ListRow
            icon={isDone ? Undo : CircleCheck}
            title={isDone ? 'Mark as not done' : 'Mark as done'}
            hasChevron={false}
            onPress={toggleDone}
          />
          <ListRow
            icon={Trash}
            title="Delete deadline"
            isDestructive
            onPress={() => setIsConfirmingDelete(true)}
          />
        </ListCard>
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this deadline?"
          message={`Its reminders stop. The document${deadline?.calendarEventId ? ' and the calendar event stay' : ' stays'}.`}
          confirmLabel="Delete"
          isBusy={remove.isBusy}
          onConfirm={remove.run}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardGuard isEnabled={hasChanges} />
    </Screen>
  );
}
