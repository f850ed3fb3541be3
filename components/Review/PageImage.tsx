import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useQueryStore } from '@/context/ArchiveContext';
import type { DraftPage } from '@/core/capture/draft';
import type { Rectangle, Size } from '@/models/page';
import { createPageImageStore } from '@/store/draftStore';
import { RegionHighlight } from './RegionHighlight';

function FullResolutionImage({ page }: { page: DraftPage }) {
  // Each reload of the draft creates an equal page object, which must not render the page again.
  const [initialPage] = useState(page);
  const { data: dataUri } = useQueryStore(createPageImageStore, initialPage);
  if (!dataUri) return null;
  return (
    <Image
      source={{ uri: dataUri }}
      cachePolicy="none"
      allowDownscaling={false}
      accessible={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows the thumbnail until the page is rendered. `size` must have the page's aspect ratio. */
export function PageImage({ page, size, region }: { page: DraftPage; size: Size; region: Rectangle | null }) {
  return (
    <Thumbnail path={page.thumbnailPath} width={size.width} height={size.height}>
      <FullResolutionImage key={page.thumbnailPath} page={page} />
      {region && <RegionHighlight region={region} pageSize={size} />}
    </Thumbnail>
  );
}
