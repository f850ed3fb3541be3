import { TextSheet } from '@/components/ui/TextSheet';
import type { PasswordPrompt } from '@/store/passwordPromptStore';

export function PasswordSheet({
  prompt: { fileName, isRetry, submit, decline },
}: {
  prompt: PasswordPrompt;
}) {
  return (
    <TextSheet
      title="This PDF needs a password"
      message={
        fileName
          ? `Enter it once for ${fileName}, or cancel to skip this file.`
          : 'You only need to enter it once.'
      }
      label="Password"
      submitLabel="Open"
      error={isRetry ? 'That password didn’t open it. Try again.' : null}
      inputProps={{ secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false }}
      onSubmit={submit}
      onClose={decline}
    />
  );
}
