import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { DraftPage } from '@/core/capture/draft';
import { fitRectangle } from '@/models/cropFrame';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

const THUMBNAIL_BOX = { width: 66, height: 92 };

interface PageActionProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

function PageAction({ icon: Icon, label, isDisabled, onPress }: PageActionProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      <Icon size={20} color={colors.text} />
    </Touchable>
  );
}

interface DraftPageRowProps {
  page: DraftPage;
  index: number;
  pageCount: number;
  isBusy: boolean;
  onEnlarge(): void;
  onMove(offset: number): void;
  onRotate(): void;
  onRemove(): void;
}

export function DraftPageRow({
  page,
  index,
  pageCount,
  isBusy,
  onEnlarge,
  onMove,
  onRotate,
  onRemove,
}: DraftPageRowProps) {
  const pageName = `page ${index + 1}`;
  const { width, height } = fitRectangle(page, THUMBNAIL_BOX);
  const openingText = page.text.lines.slice(0, 2).map(({ text }) => text);
  return (
    <Card style={styles.card}>
      <Touchable aria-label={`Enlarge ${pageName}`} onPress={() => onEnlarge()} style={styles.thumbnail}>
        <Thumbnail path={page.thumbnailPath} width={width} height={height} />
      </Touchable>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{`Page ${index + 1}`}</AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          {openingText.join(' · ') || 'No text found'}
        </AppText>
        <View style={styles.actions}>
          <PageAction
            icon={ArrowUp}
            label={`Move ${pageName} up`}
            isDisabled={isBusy || index === 0}
            onPress={() => onMove(-1)}
          />
          <PageAction
            icon={ArrowDown}
            label={`Move ${pageName} down`}
            isDisabled={isBusy || index === pageCount - 1}
            onPress={() => onMove(1)}
          />
          <PageAction icon={RotateCw} label={`Rotate ${pageName}`} isDisabled={isBusy} onPress={onRotate} />
          <PageAction
            icon={Trash2}
            label={`Remove ${pageName}`}
            isDisabled={isBusy || pageCount === 1}
            onPress={onRemove}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12 },
  thumbnail: { ...THUMBNAIL_BOX, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, paddingTop: 4 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: -12, marginTop: 4 },
  action: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.25 },
});
