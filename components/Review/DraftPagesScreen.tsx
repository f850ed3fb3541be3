import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { HeaderButton } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, ScreenContent, ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore, useSharedStore } from '@/context/ArchiveContext';
import { getPageKey, type DraftPage } from '@/core/capture/draft';
import { formatCount } from '@/models/formatters';
import { createCaptureStore } from '@/store/captureStore';
import { createDraftPagesStore } from '@/store/draftStore';
import { DraftPageRow } from './DraftPageRow';
import { DraftPageViewer } from './DraftPageViewer';
import { SplitToggle } from './SplitToggle';

/** Reorders, rotates and removes a draft's pages, and splits it into documents. */
export function DraftPagesScreen({ draftId }: { draftId: string }) {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const { choosePageSource } = useSharedStore(createCaptureStore);
  const store = useQueryStore(createDraftPagesStore, draftId);
  const [checkedKeys, setCheckedKeys] = useState<string[]>([]);
  const [keyToRemove, setKeyToRemove] = useState<string | null>(null);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { data: pages = [] } = store;
  const splittableKeys = pages.slice(1).map(getPageKey);
  const splitKeys = splittableKeys.filter((key) => checkedKeys.includes(key));
  const edit = useAction((operation: () => Promise<void>) => operation(), 'Couldn’t change the pages.');

  async function splitPages() {
    await store.split(splitKeys);
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'ReviewQueue' }] });
  }

  function renderPage({ item: page, index }: { item: DraftPage; index: number }) {
    const key = getPageKey(page);
    return (
      <View>
        {index > 0 && (
          <SplitToggle
            pageNumber={index + 1}
            isChecked={splitKeys.includes(key)}
            onChange={(isChecked) =>
              setCheckedKeys(
                isChecked ? [...splitKeys, key] : splitKeys.filter((splitKey) => splitKey !== key),
              )
            }
          />
        )}
        <DraftPageRow
          page={page}
          index={index}
          pageCount={pages.length}
          isBusy={edit.isBusy}
          onEnlarge={() => setViewedIndex(index)}
          onMove={(offset) => edit.run(() => store.movePage(key, offset))}
          onRotate={() => edit.run(() => store.rotatePage(key))}
          onRemove={() => setKeyToRemove(key)}
        />
      </View>
    );
  }

  const header = (
    <ScreenContent>
      <QueryContent query={store}>
        {() => (
          <ListCard>
            <SwitchRow
              title="One document per page"
              subtitle="Or split a stack between any two pages"
              isDisabled={splittableKeys.length === 0}
              value={splitKeys.length > 0 && splitKeys.length === splittableKeys.length}
              onChange={(isChecked) => setCheckedKeys(isChecked ? splittableKeys : [])}
            />
          </ListCard>
        )}
      </QueryContent>
    </ScreenContent>
  );

  return (
    <ScreenFrame
      title="Pages"
      subtitle={formatCount(pages.length, 'page')}
      leading={<BackButton />}
      actions={<HeaderButton icon={Plus} label="Add pages" onPress={() => choosePageSource(draftId)} />}
      footer={
        <Button
          label={splitKeys.length > 0 ? `Split into ${splitKeys.length + 1} documents` : 'Done'}
          isBusy={edit.isBusy}
          onPress={splitKeys.length > 0 ? () => edit.run(splitPages) : navigation.goBack}
        />
      }
    >
      <FlashList
        data={pages}
        keyExtractor={getPageKey}
        renderItem={renderPage}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ marginBottom: 12 }}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
      {keyToRemove !== null && (
        <ConfirmSheet
          title="Remove this page?"
          message="It won’t be part of the saved document."
          confirmLabel="Remove"
          onConfirm={() => edit.run(() => store.removePage(keyToRemove)).then(() => setKeyToRemove(null))}
          onClose={() => setKeyToRemove(null)}
        />
      )}
      {viewedIndex !== null && (
        <DraftPageViewer pages={pages} initialPageIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </ScreenFrame>
  );
}
