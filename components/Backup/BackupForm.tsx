import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import type { HeaderProps } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { useSharedStore } from '@/context/ArchiveContext';
import { MIN_PASSPHRASE_LENGTH, validatePassphrase, type PassphraseErrors } from '@/core/backup/passphrase';
import type { BackupResult } from '@/core/backup/writeBackup';
import { formatCount } from '@/models/formatters';
import { createBackupStore } from '@/store/backupStore';
import { ExcludedDraftsBanner } from './ExcludedDraftsBanner';
import { TransferSheet } from './TransferSheet';

const INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'new-password',
} as const;

interface BackupFormProps {
  header: HeaderProps;
  documentCount: number;
  onDone(result: BackupResult): void;
}

export function BackupForm({ header, documentCount, onDone }: BackupFormProps) {
  const { progress, createBackup, cancel } = useSharedStore(createBackupStore);
  const [passphrase, setPassphrase] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validatePassphrase(passphrase, confirmation);
  const visibleErrors: PassphraseErrors = isSubmitted ? errors : {};
  const submit = useAction(async () => {
    setIsSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    const result = await createBackup(passphrase);
    if (result) onDone(result);
  }, 'Couldn’t write the backup. Try another folder.');

  return (
    <Screen {...header} footer={<Button label="Back up" isBusy={submit.isBusy} onPress={submit.run} />}>
      <ExcludedDraftsBanner />
      <Card isPadded>
        <TextField
          {...INPUT_PROPS}
          label="Passphrase"
          hint={`At least ${MIN_PASSPHRASE_LENGTH} characters, such as four random words. Write it down.`}
          error={visibleErrors.passphrase}
          onChangeText={setPassphrase}
        />
        <TextField
          {...INPUT_PROPS}
          label="Repeat passphrase"
          error={visibleErrors.confirmation}
          onChangeText={setConfirmation}
          onSubmitEditing={() => submit.run()}
        />
        <Banner
          icon={KeyRound}
          tone="warning"
          message="Without the passphrase, nobody can open the backup."
        />
      </Card>
      <Card>
        <ListRow
          icon={HardDriveDownload}
          title={`${formatCount(documentCount, 'document')} in one encrypted file`}
          subtitle="With binders, deadlines and signatures"
        />
      </Card>
      {progress !== null && <TransferSheet title="Backing up" fraction={progress} onCancel={cancel} />}
      <DiscardGuard
        isEnabled={passphrase !== ''}
        title="Leave without a backup?"
        message="No backup has been written."
      />
    </Screen>
  );
}
