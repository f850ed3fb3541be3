import { SecretSheet, type SecretSheetProps } from '@/components/Recovery/SecretSheet';

export function EnterCodeSheet(props: Pick<SecretSheetProps, 'onSubmit' | 'onClose' | 'children'>) {
  return (
    <SecretSheet
      {...props}
      title="Enter your recovery code"
      message="Your documents are in iCloud, but their key isn’t on this phone. You’ll also find the code in Settings on a phone that syncs."
      label="Recovery code"
      submitLabel="Continue"
      inputProps={{
        autoCapitalize: 'characters',
        autoComplete: 'off',
        keyboardType: 'ascii-capable',
        placeholder: '32 letters and digits',
        multiline: true,
        submitBehavior: 'submit',
        numberOfLines: 2,
      }}
    />
  );
}
