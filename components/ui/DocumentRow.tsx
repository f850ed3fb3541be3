import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';
import { useFormatters } from '@/context/FormattersContext';
import { useToday } from '@/context/TodayContext';
import { DOCUMENT_TYPE_LABELS, type DocumentSummary } from '@/models/document';
import { getMoney } from '@/models/money';
import { AppText } from './AppText';
import { BinderLabel } from './BinderMarks';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

/** If the amount leaves the title less room than this, it wraps below the title. */
const MIN_TITLE_WIDTH = 96;

interface DocumentRowProps extends Omit<PressableProps, 'style' | 'children'> {
  document: DocumentSummary;
  leading?: ReactNode;
  /** Replaces the binder's name on the third line. */
  detail?: ReactNode;
}

export function DocumentRow({ document, leading, detail, ...pressableProps }: DocumentRowProps) {
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { title, type, sender, docDate, binderColour, binderName, thumbnailPath } = document;
  const money = getMoney(document);
  const dateText =
    docDate && formatDate(docDate, docDate.startsWith(today.slice(0, 4)) ? 'dayMonth' : 'medium');
  return (
    <Touchable {...pressableProps} style={styles.row}>
      {leading}
      <Thumbnail path={thumbnailPath} width={44} height={58} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {title}
          </AppText>
          {money && <AppText variant="money">{formatMoney(money)}</AppText>}
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" color="secondaryText" numberOfLines={1} style={styles.sender}>
            {sender ?? DOCUMENT_TYPE_LABELS[type]}
          </AppText>
          {dateText && (
            <AppText
              variant="secondary"
              color="secondaryText"
              style={styles.date}
            >{`\u00a0· ${dateText}`}</AppText>
          )}
        </View>
        {detail ?? <BinderLabel colour={binderColour} text={binderName} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 11 },
  text: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  line: { flexDirection: 'row' },
  date: { flexShrink: 0 },
  sender: { flexShrink: 1 },
});
