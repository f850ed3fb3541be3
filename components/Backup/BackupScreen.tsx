import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import type { BackupResult } from '@/core/backup/writeBackup';
import { formatCount } from '@/models/formatters';
import { createBackupStatusStore } from '@/store/backupStore';
import { BackupForm } from './BackupForm';
import { useLastBackupLabel } from './useLastBackupLabel';

const MAX_LISTED_TITLE_COUNT = 5;

function BackupSummary({ result: { documentCount, skippedTitles } }: { result: BackupResult }) {
  const navigation = useNavigation();
  const isComplete = skippedTitles.length === 0;
  const titles = skippedTitles.slice(0, MAX_LISTED_TITLE_COUNT).map((title) => `“${title}”`);
  const detail = isComplete
    ? 'Keep a copy of the file away from this phone.'
    : `${skippedTitles.length} with a damaged file had to be left out: ${titles.join(', ')}.`;
  return (
    <EmptyState
      icon={isComplete ? CircleCheck : CircleAlert}
      tone={isComplete ? 'accent' : 'warning'}
      title={isComplete ? 'Backup saved' : 'Backup saved, but incomplete'}
      message={`It holds ${formatCount(documentCount, 'document')}. ${detail}`}
    >
      <Button label="Done" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

function BackupEmptyState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={HardDriveDownload}
      title="Nothing to back up yet"
      message="Add your first document, or restore a copy that you already have."
    >
      <Button label="Restore a copy" variant="secondary" onPress={() => navigation.navigate('Restore')} />
    </EmptyState>
  );
}

export function BackupScreen() {
  const query = useQueryStore(createBackupStatusStore);
  const [result, setResult] = useState<BackupResult | null>(null);
  const subtitle = useLastBackupLabel(query.data?.lastBackupDate);
  const header = { title: 'Backup', subtitle, leading: <BackButton /> };
  const documentCount = query.data?.documentCount ?? 0;
  if (documentCount > 0 && !result) {
    return <BackupForm header={header} documentCount={documentCount} onDone={setResult} />;
  }
  return (
    <Screen {...header}>
      <QueryContent query={query}>
        {() => (result ? <BackupSummary result={result} /> : <BackupEmptyState />)}
      </QueryContent>
    </Screen>
  );
}
