import { Image } from 'expo-image';
import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { create } from 'zustand';

export const CARD_ASPECT = 488 / 680;

type Props = PropsWithChildren<{
  url: string | null;
  headers?: Record<string, string>;
  /** Shown under the picture, once there is one. */
  caption?: ReactNode;
}>;

/** By address. A card that moves to another cell of the grid must not blink back to text. */
const useHasLoaded = create<Partial<Record<string, boolean>>>(() => ({}));

/** A card's picture, whole and untouched. Its children stand in until it has loaded. */
export function CardPicture({ url, headers, caption, children }: Props): ReactNode {
  const isLoaded = useHasLoaded((hasLoaded) => url !== null && hasLoaded[url]);
  // The stand-in is painted first, and a new picture is asked for afterwards.
  const isWanted = useDeferredValue(url, null) === url || isLoaded;
  return (
    <>
      {url && isWanted && (
        <Image
          source={{ uri: url, headers }}
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit="contain"
          accessibilityLabel=""
          onLoad={() => useHasLoaded.setState({ [url]: true })}
          onError={() => useHasLoaded.setState({ [url]: false })}
          style={{
            width: '100%',
            aspectRatio: CARD_ASPECT,
            position: isLoaded ? 'relative' : 'absolute',
          }}
        />
      )}
      {isLoaded ? caption : children}
    </>
  );
}
