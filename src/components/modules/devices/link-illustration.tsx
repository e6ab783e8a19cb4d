import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const ASPECT_RATIO = 240 / 150;

/** A laptop and a phone that show the same conversation. */
export function LinkIllustration({
  width = 240,
}: {
  width?: number;
}): ReactElement {
  const { colors } = useTheme();
  const body = {
    fill: colors.surfaceRaised,
    stroke: colors.primaryText,
    strokeWidth: 4,
  };

  return (
    <Svg
      aria-hidden
      width={width}
      height={width / ASPECT_RATIO}
      viewBox="0 0 240 150"
    >
      <Circle cx={116} cy={75} r={75} fill={colors.primarySurface} />
      <Rect x={34} y={28} width={144} height={92} rx={12} {...body} />
      <Path
        d="M20 128h150"
        stroke={colors.primaryText}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Rect x={48} y={42} width={62} height={16} rx={8} fill={colors.border} />
      <Rect x={84} y={65} width={70} height={16} rx={8} fill={colors.primary} />
      <Rect x={48} y={88} width={44} height={16} rx={8} fill={colors.accent} />
      <Rect x={166} y={56} width={48} height={84} rx={12} {...body} />
      <Rect
        x={174}
        y={74}
        width={22}
        height={9}
        rx={4.5}
        fill={colors.border}
      />
      <Rect
        x={181}
        y={88}
        width={25}
        height={9}
        rx={4.5}
        fill={colors.primary}
      />
      <Rect
        x={174}
        y={102}
        width={17}
        height={9}
        rx={4.5}
        fill={colors.accent}
      />
      <Path
        d="M184 130h12"
        stroke={colors.primaryText}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={204} cy={30} r={9} fill={colors.accent} />
    </Svg>
  );
}
