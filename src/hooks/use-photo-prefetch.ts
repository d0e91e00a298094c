import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

/** Loads each of `urls` into the image cache, once. A photo that fails to load is requested again when shown. */
export function usePhotoPrefetch(urls: string[]): void {
  const requestedUrls = useRef(new Set<string>());
  useEffect(() => {
    for (const url of urls) {
      if (!requestedUrls.current.has(url)) void Image.prefetch(url, 'disk');
      requestedUrls.current.add(url);
    }
  }, [urls]);
}
