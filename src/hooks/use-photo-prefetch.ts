import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';

const FIRST_PHOTO_TIMEOUT_MS = 3_000;

/** The URLs whose prefetch has ended, with or without success. */
const settledUrls = new Set<string>();

async function prefetchPhoto(url: string): Promise<void> {
  await Image.prefetch(url, 'disk');
  settledUrls.add(url);
}

/** Loads each of `urls` into the image cache, once. A photo that fails to load is requested again when shown. */
export function usePhotoPrefetch(urls: string[]): void {
  const requestedUrls = useRef(new Set<string>());
  useEffect(() => {
    for (const url of urls) {
      if (!requestedUrls.current.has(url)) void prefetchPhoto(url);
      requestedUrls.current.add(url);
    }
  }, [urls]);
}

/**
 * Returns true until the first of a series of `url` values has loaded, failed or timed out. Later values never wait,
 * and `undefined` ends the series.
 */
export function useIsFirstPhotoPending(url: string | undefined): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  if (url === undefined && hasSettled) setHasSettled(false);
  if (url !== undefined && !hasSettled && settledUrls.has(url)) setHasSettled(true);

  useEffect(() => {
    if (url === undefined || hasSettled) return;
    let isCurrent = true;
    const timer = setTimeout(() => setHasSettled(true), FIRST_PHOTO_TIMEOUT_MS);
    void prefetchPhoto(url).then(() => isCurrent && setHasSettled(true));
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [url, hasSettled]);

  return url !== undefined && !hasSettled;
}
