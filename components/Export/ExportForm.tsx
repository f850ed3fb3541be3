import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { BackButton, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ExportScope } from '@/models/export';
import type { ExportDefaults } from '@/store/exportPreviewStore';
import { ExportFooter } from './ExportFooter';
import { ExportSheets } from './ExportSheets';
import { ScopeCard } from './ScopeCard';

const FORMAT_OPTIONS = [
  { value: 'xlsx', label: 'XLSX', icon: FileSpreadsheet },
  { value: 'csv', label: 'CSV', icon: FileText },
] as const;

const FORMAT_DESCRIPTIONS = {
  xlsx: 'One row per document, for Excel, Numbers or LibreOffice.',
  csv: 'One row per document, as plain text for accounting software.',
};

interface ExportFormProps {
  defaults: ExportDefaults;
  initialBinderId?: string;
  documentIds?: string[];
}

function getInitialScope({ initialBinderId, documentIds }: ExportFormProps): ExportScope {
  if (documentIds) return { kind: 'selection', documentIds };
  return initialBinderId ? { kind: 'binder', binderId: initialBinderId } : { kind: 'all' };
}

export function ExportForm(props: ExportFormProps) {
  const { defaults, documentIds } = props;
  const [scope, setScope] = useState(getInitialScope(props));
  const [format, setFormat] = useState(defaults.lastOptions.format);
  const [withFiles, setWithFiles] = useState(defaults.lastOptions.withFiles);
  return (
    <Screen
      title="Export"
      subtitle="For your accountant or your records"
      leading={<BackButton />}
      footer={<ExportFooter request={{ scope, format, withFiles }} />}
    >
      <ScopeCard scope={scope} binders={defaults.binders} documentIds={documentIds} onChange={setScope} />
      <Section title="Format">
        <Card isPadded style={styles.formatCard}>
          <SegmentedControl options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
          <AppText variant="secondary" color="secondaryText">
            {FORMAT_DESCRIPTIONS[format]}
          </AppText>
          <Divider />
          <SwitchRow
            isFlush
            icon={Paperclip}
            title="Include the files"
            subtitle="PDFs and scans, by binder"
            value={withFiles}
            onChange={setWithFiles}
          />
        </Card>
      </Section>
      <Footnote icon={LockOpen} text="Exported files aren’t encrypted." />
      <ExportSheets />
    </Screen>
  );
}

const styles = StyleSheet.create({
  formatCard: { gap: 10, paddingBottom: 8 },
});
