import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BinderSheet } from '@/components/Fields/BinderSheet';
import { BinderIcon } from '@/components/ui/BinderMarks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/context/TodayContext';
import type { Binder } from '@/models/binder';
import { getDescendantBinders } from '@/models/binderTree';
import { getPresetPeriod, type ExportScope } from '@/models/export';
import { formatCount } from '@/models/formatters';
import { PeriodFields } from './PeriodFields';

const SCOPE_OPTIONS = [
  { value: 'selection', label: 'Chosen' },
  { value: 'all', label: 'All' },
  { value: 'binder', label: 'Binder' },
  { value: 'period', label: 'Period' },
] as const;

interface ScopeCardProps {
  scope: ExportScope;
  binders: Binder[];
  /** The search results or selection that the screen was opened with. */
  documentIds?: string[];
  onChange(scope: ExportScope): void;
}

function BinderRow({ binderId, binders, onPress }: { binderId: string; binders: Binder[]; onPress(): void }) {
  const binder = binders.find(({ id }) => id === binderId);
  const descendantCount = getDescendantBinders(binders, binderId).length;
  return (
    <ListRow
      isFlush
      leading={binder && <BinderIcon binder={binder} />}
      title={binder?.name ?? 'Choose a binder'}
      subtitle={descendantCount > 0 ? `With ${formatCount(descendantCount, 'folder')}` : 'The whole binder'}
      onPress={onPress}
    />
  );
}

export function ScopeCard({ scope, binders, documentIds, onChange }: ScopeCardProps) {
  const today = useToday();
  const [isChoosingBinder, setIsChoosingBinder] = useState(false);
  const [previousScopes, setPreviousScopes] = useState<Partial<Record<ExportScope['kind'], ExportScope>>>({
    all: { kind: 'all' },
    period: { kind: 'period', ...getPresetPeriod('lastYear', today) },
    selection: documentIds && { kind: 'selection', documentIds },
  });

  function selectKind(kind: ExportScope['kind']) {
    const scopes = { ...previousScopes, [scope.kind]: scope };
    setPreviousScopes(scopes);
    if (scopes[kind]) onChange(scopes[kind]);
    else setIsChoosingBinder(true);
  }

  return (
    <Card isPadded style={styles.card}>
      <SegmentedControl
        options={SCOPE_OPTIONS.filter(({ value }) => value !== 'selection' || documentIds)}
        value={scope.kind}
        onChange={selectKind}
      />
      {scope.kind === 'all' && (
        <ListRow isFlush icon={Library} title="The whole archive" subtitle="Every binder and folder" />
      )}
      {scope.kind === 'selection' && (
        <ListRow
          isFlush
          icon={ListChecks}
          title={formatCount(scope.documentIds.length, 'document')}
          subtitle="From the list that you came from"
        />
      )}
      {scope.kind === 'binder' && (
        <BinderRow binderId={scope.binderId} binders={binders} onPress={() => setIsChoosingBinder(true)} />
      )}
      {scope.kind === 'period' && (
        <PeriodFields period={scope} onChange={(period) => onChange({ ...period, kind: 'period' })} />
      )}
      {isChoosingBinder && (
        <BinderSheet
          title="Binder to export"
          canCreate={false}
          selectedId={scope.kind === 'binder' ? scope.binderId : null}
          onSelect={({ id }) => {
            setIsChoosingBinder(false);
            onChange({ kind: 'binder', binderId: id });
          }}
          onClose={() => setIsChoosingBinder(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 8 },
});
