import type { ScreenPrivacy } from '@/core/ports/screenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isWindowProtected = false;

  async protectWindow(): Promise<void> {
    this.isWindowProtected = true;
  }
}
