import { fromByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import type { BinderChoice, Draft } from '@/core/capture/draft';
import { discardDrafts } from '@/core/capture/draftRepository';
import { importDraft } from '@/core/capture/importDraft';
import { CancellationError } from '@/core/errors';
import { readFileBytes } from '@/core/files/fileChunks';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { Rectangle } from '@/models/page';

const DISPLAY_EDGE = 1600;

export interface PendingPhoto extends ImageFile {
  dataUri: string;
  /** In fractions of the photo. */
  initialCrop: Rectangle;
}

interface CameraState {
  /** The photo that is being cropped. */
  photo: PendingPhoto | null;
  /** Null until the first page is added. Each page is stored at once, so it survives the app being killed. */
  draft: Draft | null;
  setPhoto(image: ImageFile, initialCrop: Rectangle): Promise<void>;
  discardPhoto(): void;
  addPage(crop: Rectangle): Promise<void>;
  discard(): Promise<void>;
}

export function createCameraStore(archive: Archive, targetDraftId?: string, binder?: BinderChoice) {
  const { fileSystem, imageProcessor } = archive.services;
  return createStore<CameraState>((set, get) => ({
    photo: null,
    draft: null,
    async setPhoto(image, initialCrop) {
      try {
        const displayImage = await imageProcessor.createJpeg(image.uri, { maxEdge: DISPLAY_EDGE });
        const dataUri = `data:image/jpeg;base64,${fromByteArray(readFileBytes(fileSystem, displayImage.uri))}`;
        fileSystem.delete(displayImage.uri);
        set({ photo: { ...image, initialCrop, dataUri } });
      } catch (error) {
        fileSystem.delete(image.uri);
        throw error;
      }
    },
    discardPhoto() {
      const { photo } = get();
      if (photo) fileSystem.delete(photo.uri);
      set({ photo: null });
    },
    async addPage(crop) {
      const { photo, draft } = get();
      if (!photo) return;
      const updatedDraft = await importDraft(archive, {
        files: [{ uri: photo.uri, name: 'Photo' }],
        source: 'camera',
        targetDraftId: draft?.id ?? targetDraftId,
        binder,
        crop,
        requestPassword: () => Promise.reject(new CancellationError()),
      }).finally(get().discardPhoto);
      set({ draft: updatedDraft });
    },
    async discard() {
      const { draft } = get();
      if (draft) await discardDrafts(archive, [draft.id]);
    },
  }));
}
