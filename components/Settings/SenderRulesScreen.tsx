import { FlashList } from '@shopify/flash-list';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BinderIcon } from '@/components/ui/BinderMarks';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, ScreenContent, ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { useTheme } from '@/context/ThemeContext';
import type { SenderRuleSummary } from '@/core/filing/senderRuleQueries';
import { DOCUMENT_TYPE_LABELS } from '@/models/document';
import { createSenderRuleStore } from '@/store/senderRuleStore';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

function SenderRuleRow({ rule, onRemove }: { rule: SenderRuleSummary; onRemove(): void }) {
  const { colors } = useTheme();
  return (
    <ListRow
      leading={<BinderIcon binder={rule} />}
      title={rule.senderName}
      subtitle={`${DOCUMENT_TYPE_LABELS[rule.type]} · goes to ${rule.binderName}`}
      trailing={
        <Touchable
          aria-label={`Remove the rule for ${rule.senderName}`}
          onPress={onRemove}
          style={styles.remove}
        >
          <Trash2 size={20} color={colors.secondaryText} />
        </Touchable>
      }
    />
  );
}

export function SenderRulesScreen() {
  const query = useQueryStore(createSenderRuleStore);
  const contentPadding = useContentPadding();
  const [selectedRule, setSelectedRule] = useState<SenderRuleSummary | null>(null);
  const remove = useAction(async (ruleId: string) => {
    await query.deleteRule(ruleId);
    setSelectedRule(null);
  }, 'Couldn’t remove this rule. Please try again.');
  const rules = query.hasError ? [] : (query.data ?? []);

  const listHeader = (
    <ScreenContent>
      <QueryContent query={query}>
        {({ length }) =>
          length === 0 && (
            <EmptyState
              icon={FolderInput}
              title="No rules yet"
              message="When you correct a document’s binder or type, Duefolio files that sender’s next one the same way."
            />
          )
        }
      </QueryContent>
    </ScreenContent>
  );

  return (
    <ScreenFrame title="Sender rules" subtitle="Where each sender’s papers go" leading={<BackButton />}>
      <FlashList
        data={rules}
        keyExtractor={({ id }) => id}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={rules.length}>
            <SenderRuleRow rule={item} onRemove={() => setSelectedRule(item)} />
          </ListCardItem>
        )}
      />
      {selectedRule && (
        <ConfirmSheet
          title="Remove this rule?"
          message={`Duefolio forgets your correction for ${selectedRule.senderName}. Saved documents stay where they are.`}
          confirmLabel="Remove rule"
          isBusy={remove.isBusy}
          onConfirm={() => remove.run(selectedRule.id)}
          onClose={() => setSelectedRule(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  remove: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
