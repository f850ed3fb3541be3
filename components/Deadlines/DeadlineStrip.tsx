import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BinderDot } from '@/components/ui/BinderMarks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/context/FormattersContext';
import type { DeadlineSummary } from '@/models/deadline';
import { getMoney } from '@/models/money';
import { SCREEN_MARGIN } from '@/styles/metrics';
import { CountdownBadge } from './CountdownBadge';
import { getDeadlinePrefix } from './deadlineLabels';

/** Two cards leave the edge of a third in view on a 390 pt screen. */
const MAX_TITLE_WIDTH = 132;

function DeadlineCard({ deadline }: { deadline: DeadlineSummary }) {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const money = getMoney(deadline);
  return (
    <Touchable
      style={styles.touchArea}
      onPress={() => navigation.navigate('Document', { documentId: deadline.documentId })}
    >
      <Card style={styles.card}>
        <View style={styles.topLine}>
          <CountdownBadge deadline={deadline} />
          <BinderDot colour={deadline.binderColour} size={10} />
        </View>
        <AppText variant="bodyStrong" numberOfLines={2} style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}>
          {deadline.title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {getDeadlinePrefix(deadline)} {formatDate(deadline.at, 'weekdayDayMonth')}
        </AppText>
        {money && (
          <AppText variant="figure" style={styles.amount}>
            {formatMoney(money)}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

export function DeadlineStrip({ deadlines }: { deadlines: DeadlineSummary[] }) {
  if (deadlines.length === 0) {
    return (
      <Card>
        <ListRow
          icon={CalendarCheck}
          title="Nothing is due"
          subtitle="Due dates and renewals show up here."
        />
      </Card>
    );
  }
  return (
    <FlatList
      horizontal
      data={deadlines}
      renderItem={({ item }) => <DeadlineCard deadline={item} />}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -10 },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  touchArea: { flexGrow: 1 },
  card: { flexGrow: 1, minWidth: 160, minHeight: 126, padding: 14 },
  topLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginBottom: 8,
  },
  amount: { marginTop: 'auto', paddingTop: 5 },
});
