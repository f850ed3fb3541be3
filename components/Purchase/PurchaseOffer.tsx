import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import FileCheck from 'lucide-react-native/icons/file-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { ShelfIllustration } from '@/components/Library/ShelfIllustration';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { FREE_DOCUMENT_LIMIT } from '@/core/license/license';

export function PurchaseOffer({ documentCount }: { documentCount: number }) {
  const navigation = useNavigation();
  const { platform } = useServices().deviceInfo;
  const isAtLimit = documentCount >= FREE_DOCUMENT_LIMIT;
  return (
    <>
      {isAtLimit ? (
        <EmptyState
          icon={FileCheck}
          title={`Your ${FREE_DOCUMENT_LIMIT} free documents are used`}
          message="Anything you’ve scanned is kept. To save more, unlock Duefolio or delete a document."
        >
          <Button
            label="Export your documents"
            variant="secondary"
            icon={Share}
            onPress={() => navigation.navigate('Export', {})}
          />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<ShelfIllustration />}
          title="Room for every paper"
          message={`You’ve used ${documentCount} of your ${FREE_DOCUMENT_LIMIT} free documents.`}
        />
      )}
      <ListCard>
        <ListRow icon={InfinityIcon} title="Unlimited documents" subtitle="Every bill, policy and warranty" />
        {platform === 'ios' && (
          <ListRow icon={Cloud} title="iCloud sync" subtitle="Encrypted before it leaves this phone" />
        )}
        <ListRow icon={Wallet} title="Pay once" subtitle="No subscription, no account, no ads" />
      </ListCard>
    </>
  );
}
