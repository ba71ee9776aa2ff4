import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsOnline } from '../store/hooks';

const FIRST_RETRY_DELAY_MS = 500;

/**
 * An `Image` never retries by itself. After `handleError`, `imageKey` changes to remount it, with
 * exponential backoff: a phone reports a connection before requests succeed on it.
 */
export function useImageRetry() {
  const isOnline = useIsOnline();
  const [imageKey, setImageKey] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const retryDelayMsRef = useRef(FIRST_RETRY_DELAY_MS);

  useEffect(() => {
    if (!isOnline) retryDelayMsRef.current = FIRST_RETRY_DELAY_MS;
    if (!isOnline || !hasFailed) return;
    const timer = setTimeout(() => {
      retryDelayMsRef.current *= 2;
      setHasFailed(false);
      setImageKey(key => key + 1);
    }, retryDelayMsRef.current);
    return () => clearTimeout(timer);
  }, [isOnline, hasFailed]);

  return { imageKey, handleError: useCallback(() => setHasFailed(true), []) };
}
