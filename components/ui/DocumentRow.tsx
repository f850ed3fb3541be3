import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useFormatters } from '@/context/FormattersContext';
import { useToday } from '@/context/TodayContext';
import { DOCUMENT_TYPE_LABELS, type DocumentSummary } from '@/models/document';
import { getMoney } from '@/models/money';
import { AppText } from './AppText';
import { BinderLabel } from './BinderMarks';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

interface DocumentRowProps extends Omit<PressableProps, 'style' | 'children'> {
  document: DocumentSummary;
  leading?: ReactNode;
  /** Replaces the binder's name on the third line. */
  detail?: ReactNode;
}

export function DocumentRow({ document, leading, detail, ...pressableProps }: DocumentRowProps) {
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const { title, type, sender, docDate, binderColour, binderName, thumbnailPath } = document;
  const money = getMoney(document);
  const dateText =
    docDate && formatDate(docDate, docDate.startsWith(today.slice(0, 4)) ? 'dayMonth' : 'medium');
  return (
    <Touchable {...pressableProps} style={styles.row}>
      {leading}
      <Thumbnail path={thumbnailPath} width={44} height={58} />
      <View style={styles.text}>
        <WrappingRow
          alignItems="flex-start"
          minContentWidth={96}
          trailing={money && <AppText variant="money">{formatMoney(money)}</AppText>}
        >
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        </WrappingRow>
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
  line: { flexDirection: 'row' },
  date: { flexShrink: 0 },
  sender: { flexShrink: 1 },
});
