import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Signature from 'lucide-react-native/icons/signature';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoSignatureState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Signature}
      title="No signature yet"
      message="Draw it once, then put it on any page without printing."
    >
      <Button label="Draw a signature" icon={PenLine} onPress={() => navigation.navigate('SignaturePad')} />
    </EmptyState>
  );
}
