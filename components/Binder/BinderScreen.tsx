import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BinderList } from '@/components/Library/BinderList';
import { HeaderButton } from '@/components/ui/Header';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, ScreenContent, ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { formatBinderPath } from '@/models/binderTree';
import { formatCount } from '@/models/formatters';
import { createDocumentListStore } from '@/store/documentListStore';
import { createShelfStore } from '@/store/shelfStore';
import { BinderMenu } from './BinderMenu';
import { DocumentListHeader } from './DocumentListHeader';
import { SelectableDocumentRow } from './SelectableDocumentRow';
import { SelectionActions } from './SelectionActions';

/** Without `binderId`, it lists all documents. */
export function BinderScreen({ binderId }: { binderId?: string }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const contentPadding = useContentPadding();
  const shelf = useQueryStore(createShelfStore, binderId);
  const list = useQueryStore(createDocumentListStore, binderId);
  const { selectedIds } = list;
  const path = shelf.data?.path ?? [];
  const binder = path.at(-1);
  const childBinders = binder && shelf.data ? shelf.data.childBinders : [];
  const documents = shelf.data && list.data ? list.data.documents : [];
  const isDeleted = binderId !== undefined && shelf.data !== undefined && !binder;
  const countText = shelf.data && formatCount(shelf.data.documentCount, 'document');
  const title = binderId === undefined ? 'All documents' : (binder?.name ?? 'Binder');

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  usePreventRemove(selectedIds !== null && isFocused && !isDeleted, list.endSelection);

  const header = (
    <View style={styles.header}>
      <ScreenContent>
        <QueryContent query={shelf}>
          {() => (
            <>
              {childBinders.length > 0 && <BinderList binders={childBinders} />}
              <DocumentListHeader list={list} binder={binder} hasChildBinders={childBinders.length > 0} />
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </View>
  );

  return (
    <ScreenFrame
      title={selectedIds ? `${selectedIds.size} selected` : title}
      subtitle={
        selectedIds ? title : [formatBinderPath(path.slice(0, -1)), countText].filter(Boolean).join(' · ')
      }
      binderColour={binder?.colour}
      leading={
        selectedIds ? (
          <HeaderButton icon={X} label="End selection" onPress={list.endSelection} />
        ) : (
          <BackButton />
        )
      }
      actions={
        binder &&
        !selectedIds && (
          <BinderMenu
            binder={binder}
            depth={path.length}
            childBinders={childBinders}
            onReorder={shelf.reorderBinder}
          />
        )
      }
      footer={selectedIds && <SelectionActions list={list} selectedIds={selectedIds} />}
    >
      <FlashList
        data={documents}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={header}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={documents.length}>
            <SelectableDocumentRow
              document={item}
              isBinderShown={binderId === undefined}
              isSelected={selectedIds?.has(item.id)}
              onToggle={list.toggleSelection}
            />
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 } });
