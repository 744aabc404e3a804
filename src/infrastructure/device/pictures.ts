import { Image } from 'expo-image';
import pLimit from 'p-limit';

import type { Pictures } from '@/domain/ports/Device';

export function createPictures(userAgent: string): Pictures {
  const headers = { 'User-Agent': userAgent };
  // Given a list, expo-image asks for all of it at once, which would swamp a poor connection.
  const oneAtATime = pLimit(1);
  return {
    headers,
    prefetch: (urls) =>
      void oneAtATime.map(urls, (url) => Image.prefetch(url, { cachePolicy: 'disk', headers })),
  };
}
