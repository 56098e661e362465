import { COLORS } from '@basswood/config/tokens';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Face } from './axonometric';
import { DRAWINGS, GROUND_CENTER, GROUND_GRID } from './drawings';

const SHADE_OPACITIES = { up: 0, south: 0.07, east: 0.19 };
const GRID_FADE_TRANSFORM = `translate(${GROUND_CENTER.join(' ')}) scale(64 30)`;

interface ModelIllustrationProps {
  name: keyof typeof DRAWINGS;
  /** Sizes the area within which the drawing is centered. */
  className: string;
}

export function ModelIllustration({ name, className }: ModelIllustrationProps): ReactElement {
  const gradientId = useId();
  const { viewBox, faces, shadow, people, isGhost } = DRAWINGS[name];
  const FaceShape = isGhost ? GhostFace : WoodFace;

  return (
    <View aria-hidden className={className}>
      <Svg viewBox={viewBox} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            gradientTransform={GRID_FADE_TRANSFORM}
            cx={0}
            cy={0}
            r={1}
          >
            <Stop offset={0.5} stopColor={COLORS.plasterEdge} stopOpacity={0.7} />
            <Stop offset={1} stopColor={COLORS.plasterEdge} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={GROUND_GRID} fill="none" stroke={`url(#${gradientId})`} strokeWidth={0.18} />
        <Path d={shadow} fill={COLORS.ink} fillOpacity={0.1} />
        <G strokeWidth={0.3} strokeLinejoin="round" fillRule="evenodd">
          {faces.map((face) => (
            <FaceShape key={face.outline} {...face} />
          ))}
        </G>
        {people.map(([x, y]) => (
          <G key={x} fill={COLORS.muted}>
            <Ellipse cx={x} cy={y - 1} rx={0.42} ry={1} />
            <Circle cx={x} cy={y - 2.3} r={0.32} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

function WoodFace({ direction, outline, floorLines }: Face): ReactElement {
  return (
    <>
      <Path d={outline} fill={COLORS.wood} />
      <Path d={floorLines} fill="none" stroke={COLORS.ink} strokeOpacity={0.14} />
      <Path d={outline} fill={COLORS.ink} fillOpacity={SHADE_OPACITIES[direction]} stroke={COLORS.ink} />
    </>
  );
}

function GhostFace({ direction, outline }: Face): ReactElement {
  return (
    <Path
      d={outline}
      fill={COLORS.wood}
      fillOpacity={0.35 + 2 * SHADE_OPACITIES[direction]}
      stroke={COLORS.muted}
    />
  );
}
