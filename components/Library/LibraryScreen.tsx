import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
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
import { createShelfStore } from '@/store/shelfStore';
import { BinderList } from './BinderList';
import { Shelf } from './Shelf';
import { ShelfIllustration } from './ShelfIllustration';

function formatSubtitle(documentCount: number, binderCount: number): string {
  if (binderCount === 0) return 'No binders yet';
  return `${formatCount(documentCount, 'document')} in ${formatCount(binderCount, 'binder')}`;
}

export function LibraryScreen() {
  const navigation = useNavigation();
  const store = useQueryStore(createShelfStore);
  const { data } = store;
  const openEditor = () => navigation.navigate('BinderEditor', {});

  return (
    <Screen
      title="Library"
      subtitle={data && formatSubtitle(data.documentCount, data.childBinders.length)}
      actions={<HeaderButton icon={Plus} label="New binder" onPress={openEditor} />}
    >
      <QueryContent query={store}>
        {({ childBinders, documentCount }) =>
          childBinders.length === 0 ? (
            <EmptyState
              illustration={<ShelfIllustration />}
              title="Your shelf is empty"
              message="Create a binder, or add a document and Duefolio suggests one."
            >
              <Button label="Create a binder" icon={Plus} onPress={openEditor} />
            </EmptyState>
          ) : (
            <>
              <Shelf
                binders={childBinders}
                onOpen={(binderId) => navigation.navigate('Binder', { binderId })}
                onReorder={store.reorderBinder}
                onCreate={openEditor}
              />
              <Section title="Binders">
                <BinderList binders={childBinders} />
              </Section>
              <ListCard>
                <ListRow
                  icon={Files}
                  title="All documents"
                  subtitle={formatCount(documentCount, 'document')}
                  onPress={() => navigation.navigate('Binder', {})}
                />
              </ListCard>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
