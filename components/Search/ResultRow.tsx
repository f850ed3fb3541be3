import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/ui/AppText';
import { DocumentRow } from '@/components/ui/DocumentRow';
import { useTheme } from '@/context/ThemeContext';
import type { SearchResult } from '@/core/search/searchResults';
import type { SnippetPart } from '@/core/search/snippets';

function Snippet({ parts }: { parts: SnippetPart[] }) {
  const { colors } = useTheme();
  return (
    <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
      {parts.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText key={index} variant="secondaryStrong" style={{ backgroundColor: colors.warningTint }}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

export function ResultRow({ result: { document: summary, snippet } }: { result: SearchResult }) {
  const navigation = useNavigation();
  return (
    <DocumentRow
      document={summary}
      detail={snippet.length > 0 ? <Snippet parts={snippet} /> : undefined}
      onPress={() => navigation.navigate('Document', { documentId: summary.id })}
    />
  );
}
