import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import { useSharedStore } from '@/context/ArchiveContext';
import { createProductStore, createPurchaseStore, type PurchaseOutcome } from '@/store/licenseStore';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { LICENSE_SAVE_FAILURE_MESSAGE, PURCHASE_MESSAGES } from './purchaseMessages';

function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome }) {
  const message = PURCHASE_MESSAGES[outcome];
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Banner
      icon={outcome === 'pending' ? Hourglass : CircleAlert}
      tone={outcome === 'cancelled' ? 'neutral' : 'warning'}
      message={message}
    />
  );
}

export function PurchaseFooter() {
  const { product, loadProduct } = useSharedStore(createProductStore);
  const { isPending, buy, restore } = useSharedStore(createPurchaseStore);
  const [requestName, setRequestName] = useState<'buy' | 'restore'>('buy');
  const [requestOutcome, setRequestOutcome] = useState<PurchaseOutcome | null>(null);
  const request = useAction(async (name: 'buy' | 'restore') => {
    setRequestName(name);
    setRequestOutcome(null);
    setRequestOutcome(await (name === 'buy' ? buy() : restore()));
  }, LICENSE_SAVE_FAILURE_MESSAGE);

  useEffect(() => void loadProduct(), [loadProduct]);

  const productFailure = product === 'timeout' || product === 'unreachable' ? product : null;
  // A request that timed out can still turn into a pending purchase.
  const isPendingShown = isPending && (requestOutcome === null || requestOutcome === 'timeout');
  const outcome = isPendingShown ? 'pending' : (requestOutcome ?? productFailure);
  const isRestoring = request.isBusy && requestName === 'restore';

  function reloadProduct(): void {
    setRequestOutcome(null);
    void loadProduct();
  }

  return (
    <>
      {outcome !== null && outcome !== 'owned' && <OutcomeBanner outcome={outcome} />}
      {typeof product === 'object' ? (
        <Button
          label={`Buy for ${product.displayPrice}`}
          isBusy={request.isBusy && !isRestoring}
          isDisabled={isRestoring}
          onPress={() => request.run('buy')}
        />
      ) : (
        <Button
          label={productFailure ? 'Try again' : 'Getting the price…'}
          isBusy={!productFailure}
          onPress={reloadProduct}
        />
      )}
      <Touchable disabled={request.isBusy} onPress={() => request.run('restore')} style={styles.restore}>
        <AppText variant="bodyStrong" color={request.isBusy ? 'secondaryText' : 'accent'} isCentered>
          {isRestoring ? 'Restoring…' : 'Restore purchase'}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  restore: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -6 },
});
