import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { TextSheet } from '@/components/ui/TextSheet';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { validateBinder } from '@/core/binders/binderValidation';
import { createBinderInput, type Binder } from '@/models/binder';
import { createBinderStore } from '@/store/binderStore';
import { createBinderOptions } from './binderOptions';

interface BinderSheetProps {
  title?: string;
  selectedId?: string | null;
  canCreate?: boolean;
  isSelectable?(binder: Binder): boolean;
  /** Also receives a binder that the user creates in the sheet. */
  onSelect(binder: Binder): void;
  onClose(): void;
}

export function BinderSheet(props: BinderSheetProps) {
  const { title = 'Binder', selectedId, canCreate = true, isSelectable, onSelect, onClose } = props;
  const store = useQueryStore(createBinderStore);
  const { data: binders = [], createBinder } = store;
  const [isCreating, setIsCreating] = useState(false);
  const [nameError, setNameError] = useState<string>();

  const create = useAction(async (name: string) => {
    const input = { ...createBinderInput(binders), name };
    const errors = validateBinder(input);
    setNameError(errors.name);
    if (errors.name === undefined) onSelect(await createBinder(input));
  }, 'Couldn’t create the binder.');

  function selectBinder(binderId: string | null) {
    const binder = binders.find(({ id }) => id === binderId);
    if (binder) onSelect(binder);
  }

  if (isCreating) {
    return (
      <TextSheet
        title="New binder"
        label="Name"
        hint="You can change its colour and icon in the Library."
        error={nameError}
        submitLabel="Create"
        onSubmit={create.run}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <OptionSheet
      title={title}
      options={createBinderOptions(binders, (binder) => isSelectable?.(binder) ?? true)}
      value={selectedId}
      onSelect={selectBinder}
      onClose={onClose}
    >
      <QueryContent query={store}>
        {() =>
          canCreate && (
            <Button label="New binder" variant="secondary" icon={Plus} onPress={() => setIsCreating(true)} />
          )
        }
      </QueryContent>
    </OptionSheet>
  );
}
