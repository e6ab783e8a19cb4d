import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { DocumentKind } from '@/services/verification/documents';

/** A drawing of a well-framed document. It fills its parent. */
export function DocumentGuide({ kind }: { kind: DocumentKind }): ReactElement {
  const { primary, onPrimary, accent } = useTheme().colors;
  const lineProps = {
    stroke: primary,
    strokeOpacity: 0.2,
    strokeWidth: 5,
    strokeLinecap: 'round',
  } as const;

  if (kind === 'selfie') {
    return (
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 160 204">
        <Ellipse cx={80} cy={204} rx={72} ry={62} fill={primary} />
        <Rect x={67} y={116} width={26} height={40} rx={13} fill={accent} />
        <Circle cx={80} cy={76} r={45} fill={primary} />
        <Ellipse cx={80} cy={90} rx={35} ry={41} fill={accent} />
        <Path
          d="M42 84Q44 42 82 44t36 40Q98 74 90 58 74 78 42 84"
          fill={primary}
        />
        <G fill="none" stroke={primary} strokeWidth={4} strokeLinecap="round">
          <Path d="M67 90v4M93 90v4M69 108q11 10 22 0" />
        </G>
      </Svg>
    );
  }

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 260 200">
      {kind === 'residence' ? (
        <G transform="rotate(-4 130 100)">
          <Rect
            x={70}
            y={22}
            width={120}
            height={156}
            rx={12}
            fill={onPrimary}
          />
          <Rect x={84} y={36} width={32} height={32} rx={10} fill={primary} />
          <Path d="M91 53l9-9 9 9v8H91z" fill={onPrimary} />
          <Rect x={84} y={80} width={92} height={30} rx={8} fill={accent} />
          <Path
            d="M94 90h60M94 100h40"
            {...lineProps}
            stroke={primary}
            strokeOpacity={1}
          />
          <Path
            d="M128 46h44M128 58h28M87 126h86M87 140h64M87 154h76"
            {...lineProps}
          />
        </G>
      ) : (
        <G transform="rotate(-4 130 100)">
          <Rect
            x={32}
            y={38}
            width={196}
            height={124}
            rx={14}
            fill={onPrimary}
          />
          <Path d="M32 64V52q0-14 14-14h168q14 0 14 14v12z" fill={primary} />
          <Rect x={46} y={78} width={56} height={70} rx={10} fill={accent} />
          <Circle cx={74} cy={104} r={13} fill={primary} />
          <Path d="M54 148q0-27 20-27t20 27z" fill={primary} />
          <Path
            d="M120 88h88M120 105h60M120 122h76M120 139h44"
            {...lineProps}
          />
        </G>
      )}
    </Svg>
  );
}
