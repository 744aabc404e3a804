import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_ASPECT } from '@/features/card-data/components/CardPicture';
import type { Threat } from '@/domain/threats/sections';
import { TILE_GAP, tileWidth } from '@/features/tracker/services/trackerLayout';

import { ThreatTile } from './ThreatTile';

export function TileRow({
  threats,
  onOpen,
}: {
  threats: Threat[];
  onOpen: (threat: Threat) => void;
}): ReactNode {
  const width = tileWidth(useWindowDimensions());
  return (
    <View
      className="flex-row"
      style={{ gap: TILE_GAP, paddingBottom: TILE_GAP, minHeight: width / CARD_ASPECT + TILE_GAP }}
    >
      {threats.map((threat, column) => (
        <ThreatTile key={column} {...threat} width={width} onOpen={onOpen} />
      ))}
    </View>
  );
}
