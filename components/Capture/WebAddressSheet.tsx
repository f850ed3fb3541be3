import { useState } from 'react';
import { TextSheet } from '@/components/ui/TextSheet';
import { useSharedStore } from '@/context/ArchiveContext';
import { MAX_DOWNLOAD_BYTE_COUNT } from '@/core/capture/downloadFile';
import { parseWebAddress, type WebAddressError } from '@/core/capture/webAddress';
import { createCaptureStore } from '@/store/captureStore';

const ERROR_MESSAGES: Record<WebAddressError, string> = {
  invalid: 'Enter an address such as https://example.com/bill.pdf.',
  insecure: 'Only secure addresses work. It must start with https://.',
};

export function WebAddressSheet({ initialAddress }: { initialAddress: string }) {
  const { importFromWeb, cancel } = useSharedStore(createCaptureStore);
  const [error, setError] = useState<string | null>(null);

  function submitAddress(text: string) {
    const result = parseWebAddress(text);
    if ('error' in result) setError(ERROR_MESSAGES[result.error]);
    else void importFromWeb(result.url);
  }

  return (
    <TextSheet
      title="Web address"
      label="Link to the file"
      hint={`A PDF or an image of up to ${MAX_DOWNLOAD_BYTE_COUNT / 1e6} MB.`}
      error={error}
      initialText={initialAddress}
      submitLabel="Download"
      inputProps={{
        placeholder: 'https://',
        inputMode: 'url',
        returnKeyType: 'go',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      onSubmit={submitAddress}
      onClose={cancel}
    />
  );
}
