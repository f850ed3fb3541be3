import type { Authenticator } from '@/core/ports/authenticator';

export function createAuthenticator(): Authenticator {
  return {};
}
