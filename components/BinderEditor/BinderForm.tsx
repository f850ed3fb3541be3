import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spine } from '@/components/Library/Spine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard, leaveScreen } from '@/components/ui/DiscardGuard';
import { LeadDaysField } from '@/components/ui/LeadDaysField';
import { ListRow } from '@/components/ui/ListRow';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import type { CountedBinder } from '@/core/binders/binderQueries';
import { validateBinder } from '@/core/binders/binderValidation';
import type { BinderInput } from '@/models/binder';
import { ColourPicker, IconPicker } from './AppearancePickers';
import { DeleteBinderSheet } from './DeleteBinderSheet';
import { ParentField } from './ParentField';

const PREVIEW_SPINE_SIZE = { width: 48, height: 204 };

interface BinderFormProps {
  binders: CountedBinder[];
  /** Undefined for a new binder. */
  binder: CountedBinder | undefined;
  initialInput: BinderInput;
  onSave(input: BinderInput): Promise<unknown>;
}

export function BinderForm({ binders, binder, initialInput, onSave }: BinderFormProps) {
  const navigation = useNavigation();
  const [input, setInput] = useState(initialInput);
  const [isEdited, setIsEdited] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const errors = isSubmitted ? validateBinder(input) : {};
  const noun = input.parentId === null ? 'binder' : 'folder';

  function updateInput(changes: Partial<BinderInput>) {
    setInput((current) => ({ ...current, ...changes }));
    setIsEdited(true);
  }

  const save = useAction(async () => {
    setIsSubmitted(true);
    if (Object.keys(validateBinder(input)).length > 0) return;
    await onSave(input);
    leaveScreen(navigation);
  }, `Couldn’t save the ${noun}.`);

  return (
    <Screen
      title={binder ? `Edit ${noun}` : `New ${noun}`}
      binderColour={input.colour}
      leading={<CloseButton />}
      footer={<Button label={binder ? 'Save' : `Create ${noun}`} isBusy={save.isBusy} onPress={save.run} />}
    >
      <Card isPadded style={styles.mainCard}>
        <View style={styles.fields}>
          <TextField
            label="Name"
            placeholder="Utilities, Car, School…"
            value={input.name}
            error={errors.name}
            onChangeText={(name) => updateInput({ name })}
          />
          <LeadDaysField
            initialValue={initialInput.leadDays}
            hint="You are reminded this many days before a deadline, and again on the day."
            error={errors.leadDays}
            onChange={(leadDays) => updateInput({ leadDays })}
          />
        </View>
        <View aria-hidden>
          <Spine binder={input} {...PREVIEW_SPINE_SIZE} />
        </View>
      </Card>
      <ParentField
        binders={binders}
        binderId={binder?.id ?? null}
        parentId={input.parentId}
        onChange={(parentId) => updateInput({ parentId })}
      />
      <Card isPadded>
        <ColourPicker value={input.colour} onChange={(colour) => updateInput({ colour })} />
        <IconPicker value={input.icon} colour={input.colour} onChange={(icon) => updateInput({ icon })} />
      </Card>
      {binder && (
        <Card>
          <ListRow icon={Trash} title={`Delete ${noun}`} isDestructive onPress={() => setIsDeleting(true)} />
        </Card>
      )}
      {binder && isDeleting && (
        <DeleteBinderSheet
          binders={binders}
          binder={binder}
          onDeleted={() => leaveScreen(navigation)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardGuard isEnabled={isEdited} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainCard: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1, gap: 14 },
});
