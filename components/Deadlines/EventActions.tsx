import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import type { DeadlineEditorState } from '@/store/deadlineEditorStore';

interface EventActionsProps {
  editor: DeadlineEditorState;
  hasChanges: boolean;
  /** Rejects with the first field's message if the form is invalid. */
  saveChanges(): Promise<void>;
}

/** Both actions save the form first, so that the event matches what the screen shows. */
export function EventActions({ editor, hasChanges, saveChanges }: EventActionsProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isInCalendar = Boolean(editor.data?.deadline?.calendarEventId);
  const subtitle = hasChanges ? 'Saves this deadline first' : undefined;
  const closeSheet = () => setIsConfirming(false);

  const addEvent = useAction(async () => {
    closeSheet();
    await saveChanges();
    await editor.addToCalendar();
    await editor.refresh();
    showSuccessToast('Added to your calendar');
  }, 'Couldn’t add the event to your calendar.');
  const shareEvent = useAction(async () => {
    await saveChanges();
    await editor.shareAsEvent();
  }, 'Couldn’t share the event.');

  return (
    <>
      <ListCard>
        <ListRow
          icon={CalendarPlus}
          title="Add to Calendar"
          subtitle={subtitle}
          trailing={isInCalendar && <Badge tone="accent" label="Added" />}
          hasChevron={false}
          onPress={isInCalendar ? () => setIsConfirming(true) : addEvent.run}
        />
        <ListRow
          icon={Share}
          title="Share as event"
          subtitle={subtitle}
          hasChevron={false}
          onPress={shareEvent.run}
        />
      </ListCard>
      {isConfirming && (
        <BottomSheet
          title="Already in your calendar"
          message="Changes made here don’t update that event. Adding it again creates a second one."
          onClose={closeSheet}
        >
          <Button label="Add again" onPress={addEvent.run} />
          <Button label="Cancel" variant="secondary" onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
