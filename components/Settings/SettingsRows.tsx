import HardDrive from 'lucide-react-native/icons/hard-drive';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator } from 'react-native';
import { LICENSE_SAVE_FAILURE_MESSAGE, PURCHASE_MESSAGES } from '@/components/Purchase/purchaseMessages';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore, useSharedStore } from '@/context/ArchiveContext';
import { useTheme } from '@/context/ThemeContext';
import { UserFacingError } from '@/core/errors';
import { formatByteCount } from '@/models/formatters';
import { createPurchaseStore } from '@/store/licenseStore';
import { createLockStore } from '@/store/lockStore';
import { createStorageStore } from '@/store/storageStore';

export function LockRow() {
  const { isEnabled, setEnabled } = useSharedStore(createLockStore);
  const change = useAction(setEnabled, 'Couldn’t change the app lock. Please try again.');
  return (
    <SwitchRow
      icon={LockKeyhole}
      title="App lock"
      subtitle={
        isEnabled
          ? 'Locks after a minute away. Reminders hide their details.'
          : 'Face, fingerprint or passcode'
      }
      value={isEnabled}
      onChange={change.run}
    />
  );
}

export function StorageRow() {
  const { data: usage, hasError, refresh } = useQueryStore(createStorageStore);
  if (hasError) {
    return (
      <ListRow icon={HardDrive} title="Storage" subtitle="Couldn’t measure. Try again" onPress={refresh} />
    );
  }
  return (
    <ListRow
      icon={HardDrive}
      title="Storage"
      subtitle={usage ? `${formatByteCount(usage.availableByteCount)} free on this phone` : 'Measuring…'}
      trailing={usage && <AppText variant="money">{formatByteCount(usage.usedByteCount)}</AppText>}
    />
  );
}

export function RestorePurchaseRow() {
  const { colors } = useTheme();
  const { restore } = useSharedStore(createPurchaseStore);
  const request = useAction(async () => {
    const outcome = await restore();
    if (outcome !== 'owned') {
      throw new UserFacingError(`restore returned ${outcome}`, PURCHASE_MESSAGES[outcome]);
    }
    showSuccessToast('Your purchase is restored.');
  }, LICENSE_SAVE_FAILURE_MESSAGE);
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchase"
      subtitle="If you bought Duefolio before"
      hasChevron={false}
      trailing={request.isBusy && <ActivityIndicator color={colors.accent} />}
      onPress={request.run}
    />
  );
}
