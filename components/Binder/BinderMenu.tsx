import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { HeaderButton } from '@/components/ui/Header';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { CountedBinder } from '@/core/binders/binderQueries';
import type { Binder } from '@/models/binder';
import { MAX_BINDER_DEPTH } from '@/models/binderTree';
import { ReorderSheet } from './ReorderSheet';

interface BinderMenuProps {
  binder: CountedBinder;
  depth: number;
  childBinders: Binder[];
  onReorder(binderId: string, targetIndex: number): Promise<void>;
}

export function BinderMenu({ binder, depth, childBinders, onReorder }: BinderMenuProps) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'reorder' | null>(null);
  const items = [
    {
      title: 'Edit or delete',
      icon: Pencil,
      onPress: () => navigation.navigate('BinderEditor', { binderId: binder.id }),
    },
    {
      title: 'New folder',
      icon: FolderPlus,
      isHidden: depth >= MAX_BINDER_DEPTH,
      onPress: () => navigation.navigate('BinderEditor', { parentId: binder.id }),
    },
    {
      title: 'Reorder folders',
      icon: ArrowUpDown,
      isHidden: childBinders.length < 2,
      onPress: () => setOpenSheet('reorder'),
    },
    {
      title: 'Export',
      icon: FileArchive,
      isHidden: binder.totalDocumentCount === 0,
      onPress: () => navigation.navigate('Export', { binderId: binder.id }),
    },
  ];
  return (
    <>
      <HeaderButton icon={Ellipsis} label="Binder options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={binder.name} items={items} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'reorder' && (
        <ReorderSheet binders={childBinders} onReorder={onReorder} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
