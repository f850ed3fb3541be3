import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileLock from 'lucide-react-native/icons/file-lock';
import { ActivityIndicator, View } from 'react-native';
import { TransferSheet } from '@/components/Backup/TransferSheet';
import { EnterCodeSheet } from '@/components/Sync/EnterCodeSheet';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/components/ui/useAction';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { RestoreState } from '@/store/restoreStore';
import { SecretSheet } from './SecretSheet';

function RestoreSheet({ state }: { state: RestoreState }) {
  const { step, progress, cancel } = state;
  switch (step.name) {
    case 'enterPassphrase':
      return (
        <SecretSheet
          title="Open this backup"
          message="Enter the passphrase that you chose when you made it."
          label="Passphrase"
          submitLabel="Restore"
          inputProps={{ secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'current-password' }}
          onSubmit={state.submitPassphrase}
          onClose={cancel}
        />
      );
    case 'enterCode':
      return <EnterCodeSheet onSubmit={state.submitCode} onClose={cancel} />;
    case 'confirmReplacement':
      return (
        <ConfirmSheet
          title="Replace what is on this phone?"
          message="The unreadable documents on this phone will be deleted for good, and your copy takes their place."
          confirmLabel="Replace and restore"
          onConfirm={() => state.restore(step.source)}
          onClose={cancel}
        />
      );
    case 'restore':
      return <TransferSheet title="Restoring" fraction={progress} onCancel={cancel} />;
    default:
      return null;
  }
}

/** The copies to restore from, with the sheets of the restore flow and its last failure. */
export function RestoreSources({ state }: { state: RestoreState }) {
  const { step } = state;
  const { platform } = useServices().deviceInfo;
  const { colors } = useTheme();
  const chooseRemoteCopy = useAction(state.chooseRemoteCopy);
  const chooseBackupFile = useAction(state.chooseBackupFile);
  const isBusy = chooseRemoteCopy.isBusy || chooseBackupFile.isBusy;
  const spinner = <ActivityIndicator color={colors.accent} />;
  return (
    <>
      {step.name === 'chooseSource' && step.errorMessage !== undefined && (
        <View accessible role="alert">
          <Banner icon={CircleAlert} tone="danger" message={step.errorMessage} />
        </View>
      )}
      <ListCard>
        {platform === 'ios' && (
          <ListRow
            icon={CloudDownload}
            title="Restore from iCloud"
            subtitle="With the full version, this phone then stays in sync"
            trailing={chooseRemoteCopy.isBusy && spinner}
            isDisabled={isBusy}
            onPress={chooseRemoteCopy.run}
          />
        )}
        <ListRow
          icon={FileLock}
          title="Restore a backup file"
          subtitle="Made on an iPhone or an Android phone"
          trailing={chooseBackupFile.isBusy && spinner}
          isDisabled={isBusy}
          onPress={chooseBackupFile.run}
        />
      </ListCard>
      <RestoreSheet state={state} />
    </>
  );
}
