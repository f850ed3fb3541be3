import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { useAction } from '@/components/ui/useAction';
import { useArchive } from '@/context/ArchiveContext';
import type { BinderChoice } from '@/core/capture/draft';
import { createCameraStore } from '@/store/cameraStore';
import { CropEditor } from './CropEditor';
import { Viewfinder } from './Viewfinder';

/** Page mode. With `draftId`, it adds pages to that draft and returns to the previous screen. */
export function CameraScreen({ draftId, binder }: { draftId?: string; binder?: BinderChoice }) {
  const navigation = useNavigation();
  const archive = useArchive();
  const [store] = useState(() => createCameraStore(archive, draftId, binder));
  const { photo, draft, setPhoto, discardPhoto, addPage, discard } = useStore(store);
  const confirmCrop = useAction(addPage, 'Couldn’t add this page. Please take it again.');
  useEffect(() => discardPhoto, [discardPhoto]);

  function finishCapture() {
    if (draft && !draftId) navigation.dispatch(StackActions.replace('Review', { draftId: draft.id }));
    else navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <View style={styles.screen} aria-hidden={photo !== null}>
        <Viewfinder pages={draft?.pages ?? []} onPhoto={setPhoto} onDone={finishCapture} />
      </View>
      {photo && (
        <CropEditor
          photo={photo}
          isBusy={confirmCrop.isBusy}
          onRetake={discardPhoto}
          onConfirm={confirmCrop.run}
        />
      )}
      <DiscardGuard
        isEnabled={draft !== null && !draftId}
        title="Discard these pages?"
        message="They haven’t been saved yet."
        onDiscard={discard}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
