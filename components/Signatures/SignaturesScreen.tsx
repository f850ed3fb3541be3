import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { MAX_SIGNATURE_COUNT, SIGNATURE_LIMIT_MESSAGE } from '@/models/signature';
import { createSignatureStore } from '@/store/signatureStore';
import { NoSignatureState } from './NoSignatureState';
import { SignatureCard } from './SignatureCard';

export function SignaturesScreen() {
  const navigation = useNavigation();
  const query = useQueryStore(createSignatureStore);
  const [isLimitShown, setIsLimitShown] = useState(false);
  const signatureCount = query.data?.length ?? 0;

  function startAdding() {
    if (signatureCount < MAX_SIGNATURE_COUNT) navigation.navigate('SignaturePad');
    else setIsLimitShown(true);
  }

  return (
    <Screen
      title="Signatures"
      subtitle={signatureCount > 0 ? `${signatureCount} saved` : `Save up to ${MAX_SIGNATURE_COUNT}`}
      leading={<BackButton />}
      footer={signatureCount > 0 && <Button label="Add a signature" icon={Plus} onPress={startAdding} />}
    >
      <QueryContent query={query}>
        {(signatures) =>
          signatures.length === 0 ? (
            <NoSignatureState />
          ) : (
            signatures.map((signature) => (
              <SignatureCard
                key={signature.id}
                signature={signature}
                onDelete={() => query.deleteSignature(signature.id)}
              />
            ))
          )
        }
      </QueryContent>
      <Footnote icon={Lock} text="Signatures are stored encrypted." />
      {isLimitShown && (
        <BottomSheet
          title="Signature limit reached"
          message={SIGNATURE_LIMIT_MESSAGE}
          onClose={() => setIsLimitShown(false)}
        >
          <Button label="OK" onPress={() => setIsLimitShown(false)} />
        </BottomSheet>
      )}
    </Screen>
  );
}
