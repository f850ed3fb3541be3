import FileX from 'lucide-react-native/icons/file-x';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { useSharedStore } from '@/context/ArchiveContext';
import { useTheme } from '@/context/ThemeContext';
import { createBatchImportStore } from '@/store/batchImportStore';

export function BatchProgress() {
  const { progress, cancel } = useSharedStore(createBatchImportStore);
  if (!progress) return null;
  const { finishedCount, fileCount } = progress;
  return (
    <Card isPadded>
      <ProgressBar
        fraction={finishedCount / fileCount}
        label={`Reading file ${finishedCount + 1} of ${fileCount}`}
      />
      <Button label="Stop reading" variant="secondary" onPress={cancel} />
    </Card>
  );
}

export function BatchFailures() {
  const { colors } = useTheme();
  const { failures, clearFailures } = useSharedStore(createBatchImportStore);
  if (failures.length === 0) return null;
  return (
    <Section title="Not added" action={{ label: 'Clear', onPress: clearFailures }}>
      <ListCard>
        {failures.map(({ fileName, message }, index) => (
          <ListRow
            key={index}
            leading={<IconBox icon={FileX} foreground={colors.danger} background={colors.dangerTint} />}
            title={fileName}
            subtitle={message}
          />
        ))}
      </ListCard>
    </Section>
  );
}
