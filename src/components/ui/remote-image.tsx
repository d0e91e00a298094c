import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';

const RETRY_DELAY_MS = 4_000;

/** An image that loads again after a failure, so a moment without a connection does not leave it blank. */
export default function RemoteImage({ source, ...imageProps }: ImageProps & { source: string }): ReactNode {
  const [failedSource, setFailedSource] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (failedSource !== source) return;
    const timer = setTimeout(() => {
      setFailedSource(null);
      setRetryCount((count) => count + 1);
    }, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedSource, source]);

  return <Image key={retryCount} {...imageProps} source={source} onError={() => setFailedSource(source)} />;
}
