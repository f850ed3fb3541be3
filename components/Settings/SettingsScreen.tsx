import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { BackupSettingsRow } from '@/components/Backup/BackupSettingsRow';
import { SyncSettingsRow } from '@/components/Sync/SyncSettingsRow';
import { ListCard } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useQueryStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { createLicenseStatusStore, type LicenseStatus } from '@/store/licenseStore';
import { AppearanceCard } from './AppearanceCard';
import { EraseSheet } from './EraseSheet';
import { LicenseCard } from './LicenseCard';
import { LockRow, RestorePurchaseRow, StorageRow } from './SettingsRows';

function DocumentsSection() {
  const navigation = useNavigation();
  return (
    <Section title="Documents">
      <ListCard>
        <ListRow
          icon={Signature}
          title="Signatures"
          subtitle="For signing forms"
          onPress={() => navigation.navigate('Signatures')}
        />
        <ListRow
          icon={Share}
          title="Export"
          subtitle="A spreadsheet, with your files"
          onPress={() => navigation.navigate('Export', {})}
        />
        <ListRow
          icon={FolderInput}
          title="Sender rules"
          subtitle="Learned from your corrections"
          onPress={() => navigation.navigate('SenderRules')}
        />
      </ListCard>
    </Section>
  );
}

function SettingsContent({ licenseStatus }: { licenseStatus: LicenseStatus }) {
  const navigation = useNavigation();
  const { appVersion, platform } = useServices().deviceInfo;
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  return (
    <>
      <LicenseCard {...licenseStatus} />
      <AppearanceCard />
      <Section title="Privacy and backup">
        <ListCard>
          <LockRow />
          {platform === 'ios' && <SyncSettingsRow />}
          <BackupSettingsRow />
          <ListRow
            icon={ArchiveRestore}
            title="Restore from a backup"
            subtitle={platform === 'ios' ? 'A backup file or iCloud' : 'A backup file'}
            onPress={() => navigation.navigate('Restore')}
          />
        </ListCard>
      </Section>
      <DocumentsSection />
      <Section title="This phone">
        <ListCard>
          <StorageRow />
          <RestorePurchaseRow />
          <ListRow
            icon={Trash2}
            title="Delete all data"
            isDestructive
            onPress={() => setIsConfirmingErase(true)}
          />
        </ListCard>
      </Section>
      <Footnote icon={Info} text={`Duefolio ${appVersion}`} />
      {isConfirmingErase && <EraseSheet onClose={() => setIsConfirmingErase(false)} />}
    </>
  );
}

export function SettingsScreen() {
  const query = useQueryStore(createLicenseStatusStore);
  return (
    <Screen title="Settings" leading={<BackButton />}>
      <QueryContent query={query}>
        {(licenseStatus) => <SettingsContent licenseStatus={licenseStatus} />}
      </QueryContent>
    </Screen>
  );
}
