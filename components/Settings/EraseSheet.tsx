import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { useSession } from '@/context/SessionContext';
import { getUserMessage } from '@/core/errors';
import { formatCount } from '@/models/formatters';
import { createEraseStore, type EraseSummary } from '@/store/eraseStore';

function describeErasure({ documentCount, hasRemoteCopy }: EraseSummary): string {
  const description = `This deletes ${formatCount(documentCount, 'document')} and all binders, drafts, reminders, signatures and settings from this phone. It can’t be undone. A purchase can be restored afterwards.`;
  return hasRemoteCopy ? `${description}\n\nShould the copy in iCloud go too?` : description;
}

export function EraseSheet({ onClose }: { onClose(): void }) {
  const { eraseAndReopen } = useSession();
  const query = useQueryStore(createEraseStore);
  const [remoteFailure, setRemoteFailure] = useState<string | null>(null);
  const eraseEverywhere = useAction(() => {
    setRemoteFailure(null);
    return query
      .deleteRemoteCopy()
      .then(eraseAndReopen, (error: unknown) => setRemoteFailure(getUserMessage(error)));
  });
  const { isBusy } = eraseEverywhere;

  return (
    <BottomSheet
      title="Delete all data?"
      message={query.data && remoteFailure === null ? describeErasure(query.data) : undefined}
      isDismissible={!isBusy}
      onClose={() => !isBusy && onClose()}
    >
      {remoteFailure !== null && (
        <Banner
          icon={CloudAlert}
          tone="warning"
          message={`Couldn’t delete the iCloud copy, so nothing on this phone was deleted. ${remoteFailure}`}
        />
      )}
      <QueryContent query={query}>
        {({ hasRemoteCopy }) =>
          hasRemoteCopy || isBusy || remoteFailure !== null ? (
            <>
              <Button
                label="Delete here and in iCloud"
                variant="danger"
                isBusy={isBusy}
                onPress={eraseEverywhere.run}
              />
              <Button
                label="Delete on this phone only"
                variant="danger"
                isDisabled={isBusy}
                onPress={eraseAndReopen}
              />
            </>
          ) : (
            <Button label="Delete everything" variant="danger" onPress={eraseAndReopen} />
          )
        }
      </QueryContent>
      <Button label="Cancel" variant="secondary" isDisabled={isBusy} onPress={onClose} />
    </BottomSheet>
  );
}
