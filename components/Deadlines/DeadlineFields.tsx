import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { DateSheet } from '@/components/ui/DateSheet';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useFormatters } from '@/context/FormattersContext';
import type { DeadlineErrors } from '@/core/deadlines/deadlineValidation';
import { DEADLINE_KINDS, type DeadlineInput } from '@/models/deadline';
import { DEADLINE_KIND_LABELS, formatTimeOfDay } from './deadlineLabels';
import { ReminderField } from './ReminderField';
import { TimeSheet } from './TimeSheet';

const KIND_OPTIONS = DEADLINE_KINDS.map((kind) => ({ value: kind, label: DEADLINE_KIND_LABELS[kind] }));

interface DeadlineFieldsProps {
  input: DeadlineInput;
  errors: DeadlineErrors;
  isDone: boolean;
  onChange(changes: Partial<DeadlineInput>): void;
}

export function DeadlineFields({ input, errors, isDone, onChange }: DeadlineFieldsProps) {
  const formatters = useFormatters();
  const [sheet, setSheet] = useState<'date' | 'time' | null>(null);
  const closeSheet = () => setSheet(null);

  function applySheetValue(changes: Partial<DeadlineInput>) {
    onChange(changes);
    closeSheet();
  }

  return (
    <>
      <Card isPadded>
        <TextField
          label="Title"
          placeholder="Cancel the contract, Send the form…"
          value={input.title}
          error={errors.title}
          onChangeText={(title) => onChange({ title })}
        />
        <SegmentedControl options={KIND_OPTIONS} value={input.kind} onChange={(kind) => onChange({ kind })} />
      </Card>
      <ListCard>
        <View>
          <ListRow
            icon={CalendarDays}
            title="Date"
            subtitle={input.date === null ? 'Not set' : formatters.formatDate(input.date, 'long')}
            onPress={() => setSheet('date')}
          />
          {errors.date !== undefined && (
            <AppText variant="secondary" color="danger" role="alert" style={styles.inset}>
              {errors.date}
            </AppText>
          )}
        </View>
        <ListRow
          icon={Clock}
          title="Time"
          subtitle={formatTimeOfDay(input.time, formatters)}
          onPress={() => setSheet('time')}
        />
      </ListCard>
      <Card>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          value={input.notify}
          onChange={(notify) => onChange({ notify })}
        />
        {input.notify && (
          <View style={styles.inset}>
            <ReminderField
              input={input}
              isDone={isDone}
              error={errors.leadDays}
              onChange={(leadDays) => onChange({ leadDays })}
            />
          </View>
        )}
      </Card>
      {sheet === 'date' && (
        <DateSheet
          title="Date"
          value={input.date}
          onSelect={(date) => applySheetValue({ date })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'time' && (
        <TimeSheet value={input.time} onSelect={(time) => applySheetValue({ time })} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 14, paddingBottom: 14 } });
