import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { BinderIcon } from '@/components/ui/BinderMarks';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useQueryStore } from '@/context/ArchiveContext';
import { formatCount } from '@/models/formatters';
import { createBinderStore } from '@/store/binderStore';
import { Shelf } from './Shelf';
import { ShelfIllustration } from './ShelfIllustration';

export function LibraryScreen() {
  const navigation = useNavigation();
  const query = useQueryStore(createBinderStore);
  const rootBinders = query.data?.filter(({ parentId }) => parentId === null) ?? [];
  const documentCount = rootBinders.reduce((count, binder) => count + binder.totalDocumentCount, 0);
  const openEditor = () => navigation.navigate('BinderEditor', {});

  return (
    <Screen
      title="Library"
      subtitle={`${formatCount(documentCount, 'document')} in ${formatCount(rootBinders.length, 'binder')}`}
      actions={<HeaderButton icon={Plus} label="New binder" onPress={openEditor} />}
    >
      <QueryContent query={query}>
        {() =>
          rootBinders.length === 0 ? (
            <EmptyState
              illustration={<ShelfIllustration />}
              title="Your shelf is empty"
              message="Create a binder, or add a document and Duefolio suggests one."
            >
              <Button label="Create a binder" icon={Plus} onPress={openEditor} />
            </EmptyState>
          ) : (
            <>
              <Shelf binders={rootBinders} />
              <Section title="Binders">
                <ListCard>
                  {rootBinders.map((binder) => (
                    <ListRow
                      key={binder.id}
                      leading={<BinderIcon binder={binder} />}
                      title={binder.name}
                      subtitle={formatCount(binder.totalDocumentCount, 'document')}
                    />
                  ))}
                </ListCard>
              </Section>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
