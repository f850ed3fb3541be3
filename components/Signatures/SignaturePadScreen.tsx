import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { DiscardGuard, leaveScreen } from '@/components/ui/DiscardGuard';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import { extendLastStroke, MAX_SIGNATURE_NAME_LENGTH, type Point, type Stroke } from '@/models/signature';
import { createSignatureStore } from '@/store/signatureStore';
import { SignaturePad } from './SignaturePad';

export function SignaturePadScreen() {
  const navigation = useNavigation();
  const { addSignature } = useQueryStore(createSignatureStore);
  const [name, setName] = useState('');
  // One drawing per edit, so that Undo also reverts Clear.
  const [history, setHistory] = useState<Stroke[][]>([]);
  const strokes = history.at(-1) ?? [];
  const isEmpty = strokes.length === 0;
  const save = useAction(async () => {
    await addSignature(name, strokes);
    leaveScreen(navigation);
  }, 'Couldn’t save this signature. Please try again.');

  function startStroke(point: Point) {
    setHistory((drawings) => [...drawings, [...(drawings.at(-1) ?? []), [point]]]);
  }

  function extendStroke(point: Point) {
    setHistory((drawings) => [...drawings.slice(0, -1), extendLastStroke(drawings.at(-1) ?? [], point)]);
  }

  return (
    <Screen
      title="New signature"
      subtitle="Sign on the line with your finger"
      leading={<CloseButton />}
      footer={<Button label="Save signature" isDisabled={isEmpty} isBusy={save.isBusy} onPress={save.run} />}
    >
      <Card style={styles.padCard}>
        <SignaturePad strokes={strokes} onStrokeStart={startStroke} onStrokeMove={extendStroke} />
        <ButtonRow>
          <Button
            label="Undo"
            icon={Undo}
            variant="secondary"
            isDisabled={history.length === 0}
            onPress={() => setHistory(history.slice(0, -1))}
          />
          <Button
            label="Clear"
            icon={Eraser}
            variant="secondary"
            isDisabled={isEmpty}
            onPress={() => setHistory([...history, []])}
          />
        </ButtonRow>
      </Card>
      <Card isPadded>
        <TextField
          label="Name"
          placeholder="Optional, such as “Initials”"
          maxLength={MAX_SIGNATURE_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={setName}
        />
      </Card>
      <DiscardGuard
        isEnabled={!isEmpty || name !== ''}
        title="Discard this signature?"
        message="It hasn’t been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  padCard: { gap: 10, padding: 10 },
});
