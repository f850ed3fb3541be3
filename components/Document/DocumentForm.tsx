import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import {
  AMOUNT_HINT,
  AMOUNT_INPUT_PROPS,
  parseAmountText,
  toAmountText,
} from '@/components/Fields/amountText';
import { FieldEditor } from '@/components/Fields/FieldEditor';
import { FIELD_LABELS, formatField, type FieldName, type FieldValues } from '@/components/Fields/fieldLabels';
import { FieldRow } from '@/components/Fields/FieldRow';
import { BinderDot } from '@/components/ui/BinderMarks';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { DiscardGuard, leaveScreen } from '@/components/ui/DiscardGuard';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { validateTitle } from '@/core/documents/documentValidation';
import type { DocumentChanges } from '@/core/documents/updateDocument';
import type { DocumentData } from '@/store/documentStore';
import { toDocumentChanges, toFieldValues } from './fieldValues';

const PICKED_FIELD_NAMES = ['type', 'docDate', 'dueDate', 'binder'] as const;

interface DocumentFormProps {
  data: DocumentData;
  onSave(changes: DocumentChanges): Promise<void>;
}

/** Saves only the fields that the user edited, so that a change synced meanwhile survives. */
export function DocumentForm({ data, onSave }: DocumentFormProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const { deviceInfo } = useServices();
  const [edits, setEdits] = useState<Partial<FieldValues>>({});
  const [amountText, setAmountText] = useState<string | null>(null);
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = { ...toFieldValues(data), ...edits };
  const currency = values.amount?.currency ?? deviceInfo.currency;
  const shownAmountText = amountText ?? toAmountText(values.amount);
  const amountResult = parseAmountText(shownAmountText, values.amount, currency);
  const titleError = validateTitle(values.title);
  const isEdited = Object.keys(edits).length > 0 || amountText !== null;
  const addEdits = (changes: Partial<FieldValues>) => setEdits((current) => ({ ...current, ...changes }));

  const save = useAction(async () => {
    setIsSubmitted(true);
    if (titleError !== null || amountResult.error !== null) return;
    const changedValues = amountText === null ? edits : { ...edits, amount: amountResult.amount };
    if (isEdited) await onSave(toDocumentChanges(changedValues));
    leaveScreen(navigation);
  }, 'Couldn’t save. Your changes are still here.');

  return (
    <Screen
      title="Edit document"
      binderColour={values.binder.colour}
      leading={<CloseButton />}
      footer={<Button label="Save" isBusy={save.isBusy} onPress={save.run} />}
    >
      <Card isPadded>
        <TextField
          label={FIELD_LABELS.title}
          value={values.title}
          error={isSubmitted ? titleError : null}
          onChangeText={(title) => addEdits({ title })}
        />
        <TextField
          label={FIELD_LABELS.sender}
          value={values.sender ?? ''}
          onChangeText={(sender) => addEdits({ sender })}
        />
        <TextField
          {...AMOUNT_INPUT_PROPS}
          label={`Amount in ${currency}`}
          hint={AMOUNT_HINT}
          value={shownAmountText}
          error={isSubmitted ? amountResult.error : null}
          onChangeText={setAmountText}
        />
      </Card>
      <ListCard>
        {PICKED_FIELD_NAMES.map((name) => (
          <FieldRow
            key={name}
            label={FIELD_LABELS[name]}
            valueText={formatField(name, values, formatters)}
            leading={name === 'binder' && <BinderDot colour={values.binder.colour} />}
            trailing={<ChevronRight size={18} color={colors.secondaryText} />}
            onPress={() => setEditedField(name)}
          />
        ))}
      </ListCard>
      {editedField && (
        <FieldEditor
          name={editedField}
          values={values}
          onChange={addEdits}
          onClose={() => setEditedField(null)}
        />
      )}
      <DiscardGuard isEnabled={isEdited} />
    </Screen>
  );
}
