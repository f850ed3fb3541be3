import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState } from 'react';
import { createBinderOptions } from '@/components/Fields/binderOptions';
import { FieldRow } from '@/components/Fields/FieldRow';
import { BinderDot } from '@/components/ui/BinderMarks';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useTheme } from '@/context/ThemeContext';
import type { Binder } from '@/models/binder';
import { formatBinderPath, getBinderPath, getParentError, MAX_BINDER_DEPTH } from '@/models/binderTree';

const ROOT_OPTION = { value: null, title: 'On the shelf', icon: LibraryBig };

interface ParentFieldProps {
  binders: Binder[];
  /** Null for a new binder. */
  binderId: string | null;
  parentId: string | null;
  onChange(parentId: string | null): void;
}

export function ParentField({ binders, binderId, parentId, onChange }: ParentFieldProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const parentPath = getBinderPath(binders, parentId);
  const parent = parentPath.at(-1);
  const options = createBinderOptions(binders, ({ id }) => getParentError(binders, binderId, id) === null);
  return (
    <Card>
      <FieldRow
        label="Where it goes"
        valueText={parent ? `In ${formatBinderPath(parentPath)}` : ROOT_OPTION.title}
        leading={parent && <BinderDot colour={parent.colour} />}
        trailing={<ChevronRight size={18} color={colors.secondaryText} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Where it goes"
          options={[ROOT_OPTION, ...options]}
          value={parentId}
          onSelect={(selectedId) => {
            onChange(selectedId);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        >
          <Footnote icon={Info} text={`Binders can be at most ${MAX_BINDER_DEPTH} levels deep.`} />
        </OptionSheet>
      )}
    </Card>
  );
}
