import { Image } from 'expo-image';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArchive } from '@/context/ArchiveContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { Size } from '@/models/page';

interface ThumbnailProps extends Size {
  path: string | null;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** Decrypts a page thumbnail when it is mounted, and caches it in memory only. */
export function Thumbnail({ path, width, height, children }: ThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { thumbnails } = useArchive();
  const [result, setResult] = useState<{ path: string; dataUri: string | null } | null>(null);

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    void thumbnails
      .load(path)
      .catch(() => null)
      .then((dataUri) => isCurrent && setResult({ path, dataUri }));
    return () => {
      isCurrent = false;
    };
  }, [path, thumbnails]);

  const dataUri = result?.path === path ? result.dataUri : path && thumbnails.getCached(path);
  return (
    <View style={[styles.frame, { width, height }]}>
      {dataUri && (
        <Image
          source={{ uri: dataUri }}
          recyclingKey={path}
          cachePolicy="memory"
          contentFit="cover"
          contentPosition="top"
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {dataUri === null && <FileX size={22} color={colors.secondaryText} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.pageBorder,
    backgroundColor: colors.inset,
  },
}));
