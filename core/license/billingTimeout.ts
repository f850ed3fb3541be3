export const BILLING_TIMEOUT_MS = 30_000;

/** Resolves to `timeout` after `BILLING_TIMEOUT_MS`. A store request cannot be aborted, so `request` continues. */
export function withBillingTimeout<Result>(request: Promise<Result>): Promise<Result | 'timeout'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timeout'), BILLING_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
