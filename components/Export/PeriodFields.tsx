import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { DateSheet } from '@/components/ui/DateSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useQueryStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { getPresetPeriod, setPeriodEnd, type ExportPeriod, type PeriodPreset } from '@/models/export';
import { formatCount } from '@/models/formatters';
import { createUndatedCountStore } from '@/store/exportPreviewStore';
import { RADII } from '@/styles/metrics';

const PRESET_OPTIONS: { preset: PeriodPreset; label: string }[] = [
  { preset: 'lastYear', label: 'Last year' },
  { preset: 'thisYear', label: 'This year' },
  { preset: 'lastQuarter', label: 'Last quarter' },
  { preset: 'lastMonth', label: 'Last month' },
];

const END_LABELS = { from: 'From', to: 'To' };

export function PeriodFields({
  period,
  onChange,
}: {
  period: ExportPeriod;
  onChange(period: ExportPeriod): void;
}) {
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { data: undatedCount = 0 } = useQueryStore(createUndatedCountStore);
  const [editedEnd, setEditedEnd] = useState<keyof ExportPeriod | null>(null);
  return (
    <View style={styles.fields}>
      <View role="radiogroup" style={styles.presets}>
        {PRESET_OPTIONS.map(({ preset, label }) => {
          const presetPeriod = getPresetPeriod(preset, today);
          const isSelected = presetPeriod.from === period.from && presetPeriod.to === period.to;
          return (
            <View key={preset} style={styles.preset}>
              <Chip label={label} isSelected={isSelected} onPress={() => onChange(presetPeriod)} />
            </View>
          );
        })}
      </View>
      <View style={styles.ends}>
        {(['from', 'to'] as const).map((end) => (
          <Touchable key={end} onPress={() => setEditedEnd(end)} style={styles.end}>
            <AppText variant="label" color="secondaryText">
              {END_LABELS[end]}
            </AppText>
            <AppText variant="bodyStrong">{formatDate(period[end], 'medium')}</AppText>
          </Touchable>
        ))}
      </View>
      {undatedCount > 0 && (
        <Banner
          icon={CalendarOff}
          tone="warning"
          message={`${formatCount(undatedCount, 'document')} without a date will be left out.`}
        />
      )}
      {editedEnd && (
        <DateSheet
          title={END_LABELS[editedEnd]}
          value={period[editedEnd]}
          onSelect={(date) => {
            setEditedEnd(null);
            onChange(setPeriodEnd(period, editedEnd, date));
          }}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { gap: 8, paddingBottom: 8 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  preset: { flexGrow: 1, flexBasis: '40%' },
  ends: { flexDirection: 'row', gap: 8 },
  end: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
}));
