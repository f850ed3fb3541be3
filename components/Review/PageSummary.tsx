import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import type { DraftPage } from '@/core/capture/draft';
import { formatCount } from '@/models/formatters';

export function PageSummary({
  title,
  pages,
  onEditTitle,
}: {
  title: string;
  pages: DraftPage[];
  onEditTitle(): void;
}) {
  const hasText = pages.some(({ text }) => text.lines.length > 0);
  return (
    <Card style={styles.card}>
      <Thumbnail path={pages[0]?.thumbnailPath ?? null} width={92} height={126} />
      <View style={styles.text}>
        <Touchable onPress={() => onEditTitle()} style={styles.title}>
          <AppText variant="label" color="secondaryText">
            Title
          </AppText>
          <AppText variant="section">{title}</AppText>
        </Touchable>
        <AppText variant="secondary" color="secondaryText">
          {formatCount(pages.length, 'page')} · {hasText ? 'read on this phone' : 'no text found'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 12 },
  text: { flex: 1, gap: 2 },
  title: { minHeight: 44, gap: 2 },
});
