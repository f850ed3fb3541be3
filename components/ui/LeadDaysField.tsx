import { TextField } from './TextField';

interface LeadDaysFieldProps {
  initialValue: number;
  hint: string;
  error?: string;
  /** Receives NaN for text that is not a whole number. */
  onChange(leadDays: number): void;
}

export function LeadDaysField({ initialValue, hint, error, onChange }: LeadDaysFieldProps) {
  return (
    <TextField
      label="Days of notice"
      hint={hint}
      error={error}
      inputMode="numeric"
      defaultValue={String(initialValue)}
      onChangeText={(text) => onChange(/^\s*\d+\s*$/.test(text) ? Number(text) : NaN)}
    />
  );
}
