import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { useFormatters } from '@/context/FormattersContext';
import { formatTimeOfDay } from './deadlineLabels';

const MINUTE_STEP = 5;
const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) =>
  String(index * MINUTE_STEP).padStart(2, '0'),
);

interface TimeSheetProps {
  /** `HH:mm`. */
  value: string;
  onSelect(time: string): void;
  onClose(): void;
}

export function TimeSheet({ value, onSelect, onClose }: TimeSheetProps) {
  const formatters = useFormatters();
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));
  const time = `${hour}:${minute}`;
  return (
    <BottomSheet title="Time" onClose={onClose}>
      <OptionGrid
        label="Hour"
        options={HOURS}
        value={hour}
        columnCount={4}
        formatOption={(option) => formatTimeOfDay(`${option}:${minute}`, formatters)}
        onSelect={setHour}
      />
      <AppText variant="secondaryStrong" color="secondaryText" aria-hidden>
        Minutes
      </AppText>
      <OptionGrid
        label="Minutes"
        options={MINUTES}
        value={minute}
        columnCount={6}
        formatOption={(option) => `:${option}`}
        onSelect={setMinute}
      />
      <Button label={`Set to ${formatTimeOfDay(time, formatters)}`} onPress={() => onSelect(time)} />
    </BottomSheet>
  );
}
