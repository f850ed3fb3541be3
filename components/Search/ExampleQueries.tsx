import FileSearch from 'lucide-react-native/icons/file-search';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSharedStore } from '@/context/ArchiveContext';
import type { ExampleQuery } from '@/core/search/exampleQueries';
import { createCaptureStore } from '@/store/captureStore';
import { FILTER_ICONS } from './filterIcons';

interface ExampleQueriesProps {
  examples: ExampleQuery[];
  isArchiveEmpty: boolean;
  onSelect(text: string): void;
}

export function ExampleQueries({ examples, isArchiveEmpty, onSelect }: ExampleQueriesProps) {
  const { chooseSource } = useSharedStore(createCaptureStore);
  return (
    <>
      {isArchiveEmpty && (
        <EmptyState
          icon={FileSearch}
          title="Nothing to search yet"
          message="Once you add a document, you can find it by any word on it."
        >
          <Button label="Add your first document" onPress={chooseSource} />
        </EmptyState>
      )}
      <Section title="Try asking">
        <ListCard>
          {examples.map(({ kind, text }) => (
            <ListRow key={kind} icon={FILTER_ICONS[kind]} title={text} onPress={() => onSelect(text)} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
