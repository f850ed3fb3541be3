import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DiscardGuard, leaveScreen } from '@/components/ui/DiscardGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import type { Page } from '@/models/page';
import { getSignatureSize, type Signature } from '@/models/signature';
import { createInitialPlacement, type Placement } from '@/models/signaturePlacement';
import { createPageImageStore, createSignStore } from '@/store/signatureStore';
import { NoSignatureState } from './NoSignatureState';
import { PageCard } from './PageCard';
import { PlacedSignature } from './PlacedSignature';
import { SignaturePicker } from './SignaturePicker';
import { SignedPageBanner } from './SignedPageBanner';

interface SignFormProps {
  title: string;
  page: Page;
  pages: Page[];
  signatures: Signature[];
  onSelectPage(index: number): void;
  onSign(page: Page, signature: Signature, placement: Placement): Promise<void>;
  onRestore(page: Page): Promise<void>;
}

function SignForm({ title, page, pages, signatures, onSelectPage, onSign, onRestore }: SignFormProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const imageQuery = useQueryStore(createPageImageStore, page.id);
  const [signatureId, setSignatureId] = useState<string | null>(null);
  const [placements, setPlacements] = useState<Record<string, Placement>>({});
  const image = imageQuery.data;
  const signature = signatures.find(({ id }) => id === signatureId) ?? signatures[0];
  // A placement has the proportions of one signature on one page.
  const placementKey = `${page.thumbnailPath} ${signature?.id}`;
  const placement =
    image &&
    signature &&
    (placements[placementKey] ?? createInitialPlacement(getSignatureSize(signature.strokesSvg), image));
  const sign = useAction(async () => {
    if (!signature || !placement) return;
    await onSign(page, signature, placement);
    haptics.playSuccess();
    showSuccessToast(`Page ${page.index + 1} is signed. The original is kept.`);
    leaveScreen(navigation);
  }, 'Couldn’t sign this page. Nothing was changed.');

  return (
    <Screen
      title="Sign"
      subtitle={title}
      leading={<CloseButton />}
      footer={
        signature && (
          <>
            <SignaturePicker signatures={signatures} selectedId={signature.id} onSelect={setSignatureId} />
            <Button
              label="Save signed page"
              isDisabled={!placement}
              isBusy={sign.isBusy}
              onPress={sign.run}
            />
          </>
        )
      }
    >
      {!signature && <NoSignatureState />}
      {page.signedFromPageId !== null && !sign.isBusy && (
        <SignedPageBanner onRestore={() => onRestore(page)} />
      )}
      <PageCard page={page} pages={pages} imageQuery={imageQuery} onSelectPage={onSelectPage}>
        {(pageSize) =>
          signature &&
          placement && (
            <PlacedSignature
              key={placementKey}
              signature={signature}
              placement={placement}
              pageSize={pageSize}
              onChange={(changedPlacement) =>
                setPlacements({ ...placements, [placementKey]: changedPlacement })
              }
            />
          )
        }
      </PageCard>
      <DiscardGuard
        isEnabled={placementKey in placements}
        title="Leave without signing?"
        message="The signature won’t be saved on this page."
      />
    </Screen>
  );
}

export function SignScreen({ documentId }: { documentId: string }) {
  const query = useQueryStore(createSignStore, documentId);
  const [pageIndex, setPageIndex] = useState(0);
  const page = query.data?.pages[pageIndex] ?? query.data?.pages.at(-1);
  if (query.data && page) {
    return (
      <SignForm
        {...query.data}
        page={page}
        onSelectPage={setPageIndex}
        onSign={query.signPage}
        onRestore={query.restoreOriginalPage}
      />
    );
  }
  return (
    <Screen title="Sign" leading={<CloseButton />}>
      <QueryContent query={query}>
        {() => <EmptyState icon={FileX} tone="neutral" title="This document was deleted" />}
      </QueryContent>
    </Screen>
  );
}
