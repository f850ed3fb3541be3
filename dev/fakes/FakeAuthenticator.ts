import type { AuthenticationResult, Authenticator } from '@/core/ports/authenticator';

export class FakeAuthenticator implements Authenticator {
  /** The result of each prompt. With `manual`, the prompt stays open until `closePrompt`. */
  result: AuthenticationResult | 'manual' = 'success';
  /** Results that precede `result`, each used once. */
  nextResults: AuthenticationResult[] = [];
  promptCount = 0;
  private resolvePrompt: ((result: AuthenticationResult) => void) | null = null;

  async authenticate(): Promise<AuthenticationResult> {
    if (this.resolvePrompt) throw new Error('authenticate was called while a prompt is open');
    this.promptCount++;
    const result = this.nextResults.shift() ?? this.result;
    return result === 'manual' ? new Promise((resolve) => (this.resolvePrompt = resolve)) : result;
  }

  closePrompt(result: AuthenticationResult): void {
    if (!this.resolvePrompt) throw new Error('closePrompt was called without an open prompt');
    this.resolvePrompt(result);
    this.resolvePrompt = null;
  }
}
