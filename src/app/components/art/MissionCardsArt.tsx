import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Gradient, Icon, shadows, type GradientName, type IconName } from '../../../common/ui';

const BASE_WIDTH = 316;
const BASE_HEIGHT = 150;
const CARD_WIDTH = 104;
const CARD_HEIGHT = 120;

// The middle card is last so that it draws on top.
const cards: {
  gradient: GradientName;
  icon: IconName;
  left: number;
  top: number;
  angle: number;
}[] = [
  { gradient: 'reset', icon: 'meditation', left: 8, top: 23, angle: -12 },
  { gradient: 'body', icon: 'arm-flex', left: 204, top: 23, angle: 12 },
  { gradient: 'movement', icon: 'run', left: 106, top: 0, angle: 0 },
];

/** `size` is the width. */
export function MissionCardsArt({ size = BASE_WIDTH }: { size?: number }): ReactElement {
  const scale = size / BASE_WIDTH;
  const cardStyle = {
    width: CARD_WIDTH * scale,
    height: CARD_HEIGHT * scale,
    borderRadius: 28 * scale,
  };

  return (
    <View aria-hidden style={{ width: size, height: BASE_HEIGHT * scale }}>
      {cards.map(({ gradient, icon, left, top, angle }) => (
        <View
          key={gradient}
          className="absolute"
          style={{
            ...cardStyle,
            left: left * scale,
            top: top * scale,
            transform: [{ rotate: `${angle}deg` }],
            boxShadow: shadows.overlay,
          }}
        >
          <Gradient name={gradient} className="items-center justify-center" style={cardStyle}>
            <Icon name={icon} size={52 * scale} color="onGradient" />
          </Gradient>
        </View>
      ))}
    </View>
  );
}
