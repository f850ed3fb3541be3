import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { BackupHint } from '@/components/Backup/BackupHint';
import { DraftBanner } from '@/components/Capture/DraftBanner';
import { DeadlineStrip } from '@/components/Deadlines/DeadlineStrip';
import { NotificationBanner } from '@/components/Deadlines/NotificationBanner';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { DocumentRow } from '@/components/ui/DocumentRow';
import { FadeInView } from '@/components/ui/FadeInView';
import { HeaderButton } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useQueryStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TodayContext';
import { FREE_DOCUMENT_LIMIT } from '@/core/license/license';
import { createHomeStore, UPCOMING_DAY_COUNT, type HomeData } from '@/store/homeStore';
import { FIXED_COLORS } from '@/styles/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { FigureTiles } from './FigureTiles';
import { HomeEmptyState } from './HomeEmptyState';

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

function HomeContent({ data }: { data: HomeData }) {
  const navigation = useNavigation();
  return (
    <>
      <FigureTiles data={data} />
      <DraftBanner />
      <NotificationBanner />
      <FadeInView order={1}>
        <Section
          title={`Next ${UPCOMING_DAY_COUNT} days`}
          action={{
            label: 'See all',
            accessibilityLabel: 'See all deadlines',
            onPress: () => navigation.navigate('Tabs', { screen: 'Deadlines' }),
          }}
        >
          <DeadlineStrip deadlines={data.deadlines} />
        </Section>
      </FadeInView>
      <FadeInView order={2}>
        <Section
          title="Recent"
          action={{
            label: 'See all',
            accessibilityLabel: 'See all documents',
            onPress: () => navigation.navigate('Binder', {}),
          }}
        >
          <ListCard>
            {data.recentDocuments.map((document) => (
              <DocumentRow
                key={document.id}
                document={document}
                onPress={() => navigation.navigate('Document', { documentId: document.id })}
              />
            ))}
          </ListCard>
        </Section>
      </FadeInView>
      <BackupHint />
    </>
  );
}

export function HomeScreen() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const query = useQueryStore(createHomeStore);
  const isEmpty = query.data?.documentCount === 0;

  const actions = (
    <>
      {isEmpty && !query.data?.isLicensed && (
        <View accessible aria-label={`0 of ${FREE_DOCUMENT_LIMIT} free documents`} style={styles.counter}>
          <AppText variant="secondaryStrong" style={styles.counterText}>{`0/${FREE_DOCUMENT_LIMIT}`}</AppText>
        </View>
      )}
      <HeaderButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );

  return (
    <Screen
      title={isEmpty ? 'Welcome' : getGreeting(clock.getNow().getHours())}
      subtitle={formatDate(today, 'weekdayDayMonthLong')}
      actions={actions}
    >
      <QueryContent query={query}>
        {(data) => (isEmpty ? <HomeEmptyState /> : <HomeContent data={data} />)}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.translucentBlack,
  },
  counterText: { color: FIXED_COLORS.white },
});
