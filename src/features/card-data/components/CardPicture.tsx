import { Image } from 'expo-image';
import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/state/contexts';

export const CARD_ASPECT = 488 / 680;

type Props = PropsWithChildren<{
  url: string | null;
  /** Shown under the picture, once there is one. */
  caption?: ReactNode;
}>;

/** A card's picture, whole and untouched. Its children stand in until it has loaded. */
export function CardPicture({ url, caption, children }: Props): ReactNode {
  const { pictures } = useServices();
  const { loadedPictures } = useStores();
  const isLoaded = useStore(loadedPictures, (loaded) => url !== null && loaded[url]);
  // The stand-in is painted first, and a new picture is asked for afterwards.
  const isWanted = useDeferredValue(url, null) === url || isLoaded;
  return (
    <>
      {url && isWanted ? (
        <Image
          source={{ uri: url, headers: pictures.headers }}
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit="contain"
          accessibilityLabel=""
          onLoad={() => loadedPictures.setState({ [url]: true })}
          onError={() => loadedPictures.setState({ [url]: false })}
          style={{
            width: '100%',
            aspectRatio: CARD_ASPECT,
            position: isLoaded ? 'relative' : 'absolute',
          }}
        />
      ) : null}
      {isLoaded ? caption : children}
    </>
  );
}
