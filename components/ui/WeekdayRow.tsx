import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { DAYS_PER_WEEK, getDateOnWeekday } from '@/models/calendarMonth';
import { AppText } from './AppText';

/** The column headings of a month grid, in the phone's language and order. */
export function WeekdayRow() {
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().deviceInfo;
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
        <AppText
          key={index}
          variant="labelStrong"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          isCentered
          style={styles.label}
        >
          {formatDate(getDateOnWeekday(firstWeekday + index), 'weekday')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: 4 },
  label: { flex: 1 },
});
