import { ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatters } from '@/context/FormattersContext';
import type { Draft } from '@/core/capture/draft';
import type { Proposal } from '@/core/capture/proposal';

const EXPIRY_OFFERS = {
  expiry: { title: 'Remind me before it expires', subtitle: 'Adds an expiry deadline' },
  renewal: { title: 'Remind me before it renews', subtitle: 'Adds a renewal deadline' },
};

interface DeadlineOptionsProps {
  proposal: Proposal;
  onChange(corrections: Draft['corrections']): void;
}

export function DeadlineOptions({ proposal, onChange }: DeadlineOptionsProps) {
  const { formatDate } = useFormatters();
  const { values, extraction, expiryDeadlineDate } = proposal;
  const { title, subtitle } = EXPIRY_OFFERS[extraction.expiryKind];
  const noticeDate = expiryDeadlineDate === values.expiryDate ? null : expiryDeadlineDate;
  const offeredDate = extraction.expiryDate.value;
  if (values.dueDate === null && offeredDate === null) return null;
  return (
    <ListCard>
      {values.dueDate !== null && (
        <SwitchRow title="Already paid" value={values.isPaid} onChange={(isPaid) => onChange({ isPaid })} />
      )}
      {offeredDate !== null && (
        <SwitchRow
          title={title}
          subtitle={noticeDate ? `Give notice by ${formatDate(noticeDate, 'long')}` : subtitle}
          value={values.expiryDate !== null}
          onChange={(isAccepted) => onChange({ expiryDate: isAccepted ? offeredDate : null })}
        />
      )}
    </ListCard>
  );
}
