import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@/core/ports/shareSheet';

export const shareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
