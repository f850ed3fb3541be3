import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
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
  const styles = useStyles();
  const { colors } = useTheme();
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
        <View style={[styles.checkbox, done && styles.checked]}>
          {done && <Check size={14} strokeWidth={3} color={colors.onAccent} />}
        </View>
      </Touchable>
      <Touchable onPress={() => onPress()} style={styles.body}>
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={done ? 'secondaryText' : 'text'}
            numberOfLines={2}
            style={done && styles.doneTitle}
          >
            {title}
          </AppText>
          {detail}
        </View>
        {trailing}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  checkboxArea: { width: 50, alignItems: 'center', justifyContent: 'center' },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  body: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingRight: 14,
  },
  text: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
}));
