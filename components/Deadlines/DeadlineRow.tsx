import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckboxMark } from '@/components/ui/CheckboxMark';
import { Touchable } from '@/components/ui/Touchable';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { Deadline } from '@/models/deadline';
import { useDoneToggle } from './useDoneToggle';

interface DeadlineRowProps {
  deadline: Deadline;
  title?: string;
  detail: ReactNode;
  trailing: ReactNode;
  onPress(): void;
  setDone(id: string, done: boolean): Promise<void>;
}

/** A checkbox that marks the deadline done, with Undo, beside a button with its text. */
export function DeadlineRow({
  deadline,
  title = deadline.title,
  detail,
  trailing,
  onPress,
  setDone,
}: DeadlineRowProps) {
  const { id, done } = deadline;
  const toggleDone = useDoneToggle(done, (value) => setDone(id, value));

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={`Done: ${title}`}
        onPress={() => toggleDone()}
        style={styles.checkboxArea}
      >
        <CheckboxMark isChecked={done} />
      </Touchable>
      <Touchable onPress={() => onPress()} style={styles.body}>
        <WrappingRow minContentWidth={124} trailing={trailing}>
          <AppText
            variant="bodyStrong"
            color={done ? 'secondaryText' : 'text'}
            numberOfLines={2}
            style={done && styles.doneTitle}
          >
            {title}
          </AppText>
          {detail}
        </WrappingRow>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkboxArea: { width: 50, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, minHeight: 58, justifyContent: 'center', paddingVertical: 10, paddingRight: 14 },
  doneTitle: { textDecorationLine: 'line-through' },
});
