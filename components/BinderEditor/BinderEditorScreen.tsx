import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard, leaveScreen } from '@/components/ui/DiscardGuard';
import { LeadDaysField } from '@/components/ui/LeadDaysField';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { validateBinder } from '@/core/binders/binderValidation';
import { BINDER_COLOURS, DEFAULT_LEAD_DAYS, type BinderInput } from '@/models/binder';
import { createBinderStore } from '@/store/binderStore';
import { ColourPicker, IconPicker } from './AppearancePickers';

const INITIAL_INPUT: BinderInput = {
  name: '',
  colour: BINDER_COLOURS.green,
  icon: 'folder',
  parentId: null,
  leadDays: DEFAULT_LEAD_DAYS,
};

export function BinderEditorScreen(_props: { binderId?: string; parentId?: string }) {
  const navigation = useNavigation();
  const { createBinder } = useQueryStore(createBinderStore);
  const [input, setInput] = useState(INITIAL_INPUT);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = isSubmitted ? validateBinder(input) : {};
  const updateInput = (changes: Partial<BinderInput>) => setInput((current) => ({ ...current, ...changes }));

  const save = useAction(async () => {
    setIsSubmitted(true);
    if (Object.keys(validateBinder(input)).length > 0) return;
    await createBinder(input);
    leaveScreen(navigation);
  }, 'Couldn’t save the binder.');

  return (
    <Screen
      title="New binder"
      binderColour={input.colour}
      leading={<CloseButton />}
      footer={<Button label="Create binder" isBusy={save.isBusy} onPress={save.run} />}
    >
      <Card isPadded>
        <TextField
          label="Name"
          placeholder="Utilities, Car, School…"
          value={input.name}
          error={errors.name}
          onChangeText={(name) => updateInput({ name })}
        />
        <ColourPicker value={input.colour} onChange={(colour) => updateInput({ colour })} />
        <IconPicker value={input.icon} colour={input.colour} onChange={(icon) => updateInput({ icon })} />
      </Card>
      <Card isPadded>
        <LeadDaysField
          initialValue={INITIAL_INPUT.leadDays}
          hint="You are reminded this many days before a deadline, and again on the day."
          error={errors.leadDays}
          onChange={(leadDays) => updateInput({ leadDays })}
        />
      </Card>
      <DiscardGuard isEnabled={input !== INITIAL_INPUT} />
    </Screen>
  );
}
