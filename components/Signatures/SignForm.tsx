import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DiscardGuard, leaveScreen } from '@/components/ui/DiscardGuard';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import type { Page } from '@/models/page';
import { getSignatureSize, type Signature } from '@/models/signature';
import { createInitialPlacement, type Placement } from '@/models/signaturePlacement';
import { createPageImageStore } from '@/store/signatureStore';
import { NoSignatureState } from './NoSignatureState';
import { PageCard } from './PageCard';
import { PlacedSignature } from './PlacedSignature';
import { SignaturePicker } from './SignaturePicker';
import { SignedPageBanner } from './SignedPageBanner';

interface SignFormProps {
  title: string;
  binderColour: string;
  page: Page;
  pages: Page[];
  signatures: Signature[];
  onSelectPage(index: number): void;
  onSign(page: Page, signature: Signature, placement: Placement): Promise<void>;
  onRestore(page: Page): Promise<void>;
}

export function SignForm(props: SignFormProps) {
  const { title, binderColour, page, pages, signatures, onSelectPage, onSign, onRestore } = props;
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
      binderColour={binderColour}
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
      <PageCard
        banner={page.signedFromPageId !== null && <SignedPageBanner onRestore={() => onRestore(page)} />}
        hint={signature && 'Drag to move. Pull the corner to resize.'}
        page={page}
        pages={pages}
        imageQuery={imageQuery}
        onSelectPage={onSelectPage}
      >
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
