import { FlashList } from '@shopify/flash-list';
import ScanText from 'lucide-react-native/icons/scan-text';
import { Platform, TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackButton, ScreenContent, ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Document } from '@/models/document';
import { createDocumentStore } from '@/store/documentStore';
import { TEXT_STYLES } from '@/styles/typography';
import { DocumentContent } from './DocumentContent';

/** `ocrText` separates pages with an empty line. Pages without text are omitted. */
function splitPageTexts({ ocrText, pageCount }: Document): { heading: string | null; text: string }[] {
  const texts = ocrText.split('\n\n');
  const isNumbered = pageCount > 1 && texts.length === pageCount;
  return texts
    .map((text, index) => ({ heading: isNumbered ? `Page ${index + 1}` : null, text }))
    .filter(({ text }) => text.trim() !== '');
}

/** On iOS a selectable `Text` can only be copied whole, while a read-only `TextInput` has selection handles. */
function SelectableText({ text }: { text: string }) {
  const styles = useStyles();
  if (Platform.OS !== 'ios') return <AppText selectable>{text}</AppText>;
  return <TextInput readOnly multiline scrollEnabled={false} value={text} style={styles.input} />;
}

export function DocumentTextScreen({ documentId }: { documentId: string }) {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const store = useQueryStore(createDocumentStore, documentId);
  const pageTexts = store.data ? splitPageTexts(store.data.document) : [];
  return (
    <ScreenFrame
      title="Recognised text"
      subtitle={store.data?.document.title}
      binderColour={store.data?.binder.colour}
      leading={<BackButton />}
    >
      <FlashList
        data={pageTexts}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <ScreenContent>
            <DocumentContent store={store}>
              {() =>
                pageTexts.length === 0 && (
                  <EmptyState
                    icon={ScanText}
                    tone="neutral"
                    title="No text was found"
                    message="Add a tag or a note, and Search finds this document by those."
                  />
                )
              }
            </DocumentContent>
          </ScreenContent>
        }
        renderItem={({ item: { heading, text } }) => (
          <Card style={styles.page}>
            {heading !== null && (
              <AppText variant="labelStrong" color="secondaryText" role="heading">
                {heading}
              </AppText>
            )}
            <SelectableText text={text} />
          </Card>
        )}
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { gap: 8, marginBottom: 12, padding: 16 },
  input: { ...TEXT_STYLES.body, padding: 0, color: colors.text },
}));
