import { useIsFocused, useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useEffect, useRef } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { showSuccessToast } from '@/components/ui/toasts';
import { useQueryStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { createLicenseStatusStore } from '@/store/licenseStore';
import { PurchaseFooter } from './PurchaseFooter';
import { PURCHASE_MESSAGES } from './purchaseMessages';
import { PurchaseOffer } from './PurchaseOffer';

/** Goes back when the licence arrives: from Buy, from Restore, or from a pending or slow purchase. */
function useGoBackOnUnlock(isLicensed: boolean | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const wasUnlicensed = useRef(false);
  useEffect(() => {
    if (isLicensed === false) wasUnlicensed.current = true;
    if (!isLicensed || !wasUnlicensed.current || !isFocused) return;
    wasUnlicensed.current = false;
    haptics.playSuccess();
    showSuccessToast(PURCHASE_MESSAGES.owned);
    navigation.goBack();
  }, [isLicensed, isFocused, haptics, navigation]);
}

export function PurchaseScreen() {
  const navigation = useNavigation();
  const query = useQueryStore(createLicenseStatusStore);
  useGoBackOnUnlock(query.data?.isLicensed);
  return (
    <Screen
      title="Unlock Duefolio"
      subtitle="One purchase, yours to keep"
      leading={<CloseButton />}
      footer={query.data?.isLicensed === false && <PurchaseFooter />}
    >
      <QueryContent query={query}>
        {({ isLicensed, documentCount }) =>
          isLicensed ? (
            <EmptyState
              icon={BadgeCheck}
              title="You’re all set"
              message="Save as many documents as you like."
            >
              <Button label="Done" onPress={() => navigation.goBack()} />
            </EmptyState>
          ) : (
            <PurchaseOffer documentCount={documentCount} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
