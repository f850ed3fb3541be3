import { DateSheet } from '@/components/ui/DateSheet';
import { DOCUMENT_TYPE_ICONS } from '@/components/ui/documentTypeIcons';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { TextSheet } from '@/components/ui/TextSheet';
import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES } from '@/models/document';
import { AmountSheet } from './AmountSheet';
import { BinderSheet } from './BinderSheet';
import { FIELD_LABELS, type FieldName, type FieldValues } from './fieldLabels';

const TYPE_OPTIONS = DOCUMENT_TYPES.map((type) => ({
  value: type,
  title: DOCUMENT_TYPE_LABELS[type],
  icon: DOCUMENT_TYPE_ICONS[type],
}));

interface FieldEditorProps {
  name: FieldName;
  values: FieldValues;
  onChange(changes: Partial<FieldValues>): void;
  onClose(): void;
}

/** Shows the sheet that edits one field of a draft or document. */
export function FieldEditor({ name, values, onChange, onClose }: FieldEditorProps) {
  const label = FIELD_LABELS[name];

  function submitChanges(changes: Partial<FieldValues>) {
    onChange(changes);
    onClose();
  }

  switch (name) {
    case 'title':
      return (
        <TextSheet
          title={label}
          label="Name of this document"
          initialText={values.title}
          onSubmit={(text) => submitChanges({ title: text.trim() || values.title })}
          onClose={onClose}
        />
      );
    case 'sender':
      return (
        <TextSheet
          title={label}
          label="Who it is from"
          initialText={values.sender ?? ''}
          onSubmit={(text) => submitChanges({ sender: text.trim() || null })}
          onClose={onClose}
        />
      );
    case 'type':
      return (
        <OptionSheet
          title={label}
          options={TYPE_OPTIONS}
          value={values.type ?? undefined}
          onSelect={(type) => submitChanges({ type })}
          onClose={onClose}
        />
      );
    case 'amount':
      return (
        <AmountSheet
          value={values.amount}
          onSubmit={(amount) => submitChanges({ amount })}
          onClose={onClose}
        />
      );
    case 'binder':
      return (
        <BinderSheet
          selectedId={values.binder.id}
          onSelect={(binder) => submitChanges({ binder })}
          onClose={onClose}
        />
      );
    default:
      return (
        <DateSheet
          title={label}
          value={values[name]}
          onSelect={(date) => submitChanges({ [name]: date })}
          onClear={() => submitChanges({ [name]: null })}
          onClose={onClose}
        />
      );
  }
}
