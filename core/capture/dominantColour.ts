import { decode } from 'jpeg-js';
import type { Archive } from '@/core/archive/Archive';
import { decryptToTemporaryFile } from '@/core/documents/pageImage';
import { readFileBytes } from '@/core/files/fileChunks';

const SAMPLE_EDGE = 64;
const MIN_CHROMA = 28;
const MIN_COLOURED_SHARE = 0.015;
const DARK_CHANNEL_LIMIT = 150;

/** The exclusive upper hue bound of each colour, in degrees. */
const HUE_BOUNDS: [number, string][] = [
  [15, 'red'],
  [42, 'orange'],
  [70, 'yellow'],
  [165, 'green'],
  [192, 'teal'],
  [255, 'blue'],
  [295, 'purple'],
  [345, 'pink'],
  [360, 'red'],
];

function classifyPixel(red: number, green: number, blue: number): string | null {
  const brightestChannel = Math.max(red, green, blue);
  if (brightestChannel - Math.min(red, green, blue) < MIN_CHROMA) return null;
  const hue =
    ((Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI + 360) % 360;
  const colour = HUE_BOUNDS.find(([upperBound]) => hue < upperBound)?.[1] ?? 'red';
  return colour === 'orange' && brightestChannel < DARK_CHANNEL_LIMIT ? 'brown' : colour;
}

/** Returns the most frequent hue, such as a letterhead's, or "white" for a page with almost no colour. */
function findDominantColour(rgbaPixels: Uint8Array): string {
  const pixelCounts = new Map<string, number>();
  for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
    const colour = classifyPixel(
      rgbaPixels[offset] ?? 0,
      rgbaPixels[offset + 1] ?? 0,
      rgbaPixels[offset + 2] ?? 0,
    );
    if (colour) pixelCounts.set(colour, (pixelCounts.get(colour) ?? 0) + 1);
  }
  const [mostFrequent] = [...pixelCounts].sort((first, second) => second[1] - first[1]);
  return mostFrequent && mostFrequent[1] >= (rgbaPixels.length / 4) * MIN_COLOURED_SHARE
    ? mostFrequent[0]
    : 'white';
}

export async function getThumbnailColour(archive: Archive, thumbnailPath: string): Promise<string> {
  const { fileSystem, imageProcessor } = archive.services;
  const thumbnailUri = await decryptToTemporaryFile(archive, thumbnailPath, 'thumbnail.jpg');
  const temporaryUris = [thumbnailUri];
  try {
    const sample = await imageProcessor.createJpeg(thumbnailUri, { maxEdge: SAMPLE_EDGE });
    temporaryUris.push(sample.uri);
    return findDominantColour(decode(readFileBytes(fileSystem, sample.uri), { useTArray: true }).data);
  } finally {
    for (const uri of temporaryUris) fileSystem.delete(uri);
  }
}
