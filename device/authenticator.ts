import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authenticator } from '@/core/ports/authenticator';

export function createAuthenticator(): Authenticator {
  return {
    async authenticate(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
      const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
      if (result.success) return 'success';
      return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
    },
  };
}
