import { useEffect, useEffectEvent, useState } from 'react';

interface LoadResult {
  key: string;
  uri?: string;
  error?: unknown;
}

/** Calls `loadUri` whenever `key` changes and on `retry`. Its signal aborts when the result is no longer needed. */
export function useDecryptedUri(key: string, loadUri: (signal: AbortSignal) => Promise<string>) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<LoadResult | null>(null);
  const startLoad = useEffectEvent(loadUri);
  const attemptKey = `${key}:${attemptCount}`;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    startLoad(signal).then(
      (uri) => signal.aborted || setResult({ key: attemptKey, uri }),
      (error: unknown) => signal.aborted || setResult({ key: attemptKey, error }),
    );
    return () => controller.abort();
  }, [attemptKey]);

  const currentResult = result?.key === attemptKey ? result : null;
  return {
    uri: currentResult?.uri,
    error: currentResult?.error,
    setError: (error: unknown) => setResult({ key: attemptKey, error }),
    retry: () => setAttemptCount((count) => count + 1),
  };
}
