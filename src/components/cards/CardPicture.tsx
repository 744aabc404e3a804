import { Image } from 'expo-image';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

export const CARD_ASPECT = 488 / 680;

type Props = PropsWithChildren<{
  url: string | null;
  headers?: Record<string, string>;
  /** Shown under the picture, once there is one. */
  caption?: ReactNode;
}>;

/** A card's picture, whole and untouched. Its children stand in until it has loaded. */
export function CardPicture({ url, headers, caption, children }: Props): ReactNode {
  // A list recycles this view for other cards, so it remembers which picture it was that loaded.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isLoaded = loadedUrl === url;
  return (
    <View className="grow">
      {url && (
        <Image
          source={{ uri: url, headers }}
          recyclingKey={url}
          cachePolicy="disk"
          contentFit="contain"
          accessibilityLabel=""
          onLoad={() => setLoadedUrl(url)}
          style={{
            width: '100%',
            aspectRatio: CARD_ASPECT,
            position: isLoaded ? 'relative' : 'absolute',
          }}
        />
      )}
      {isLoaded ? caption : children}
    </View>
  );
}
