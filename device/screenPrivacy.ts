import type { ScreenPrivacy } from '@/core/ports/screenPrivacy';

export function createScreenPrivacy(): ScreenPrivacy {
  return {};
}
