import type { Camera } from '@/core/ports/camera';

export function createCamera(): Camera {
  return {};
}
