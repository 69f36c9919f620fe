import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

/** The figures have the same colours in both themes. The rescuer always wears blue. */
export const PALETTE = {
  outline: '#0F172A',
  casualtySkin: '#F8D5B8',
  casualtyShirt: '#FBBF24',
  casualtyTrousers: '#94A3B8',
  casualtyHair: '#A16207',
  rescuerSkin: '#D9A074',
  rescuerShadedSkin: '#BF8254',
  rescuerShirt: '#3B82F6',
  rescuerTrousers: '#3554A5',
  rescuerHair: '#6B4428',
  contour: '#D9A987',
  white: '#FFFFFF',
  furniture: '#64748B',
  highlight: '#EF4444',
};

const OUTLINE_WIDTH = 1.5;

interface ShapeProps {
  path: string;
  color: string;
}

/** A filled path with an outline. */
export function Shape({ path, color }: ShapeProps): ReactElement {
  return (
    <Path
      d={path}
      fill={color}
      stroke={PALETTE.outline}
      strokeWidth={OUTLINE_WIDTH}
    />
  );
}

interface StrokeProps extends ShapeProps {
  width: number;
}

export function Stroke({ path, color, width }: StrokeProps): ReactElement {
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} />;
}

/** A thick, outlined stroke along `path`. */
export function Limb({ path, color, width }: StrokeProps): ReactElement {
  return (
    <>
      <Stroke
        path={path}
        color={PALETTE.outline}
        width={width + 2 * OUTLINE_WIDTH}
      />
      <Stroke path={path} color={color} width={width} />
    </>
  );
}

/** Before `transform`, it points down and its tip is at the origin. */
export function Arrow({ transform }: { transform: string }): ReactElement {
  return (
    <Path
      transform={transform}
      d="M0 0 L-12 -16 H-4.5 V-38 H4.5 V-16 H12 Z"
      fill={PALETTE.highlight}
      stroke={PALETTE.white}
      strokeWidth={OUTLINE_WIDTH}
    />
  );
}

/** Marks the point on which to press. */
export function Target({
  x,
  y,
  radius,
}: {
  x: number;
  y: number;
  radius: number;
}): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={PALETTE.highlight}
      fillOpacity={0.4}
      stroke={PALETTE.highlight}
      strokeWidth={2.5}
    />
  );
}

/** Before `transform`, the wrist is at the origin, the fingers point right and the thumb is above them. */
export function OpenHand({
  color,
  transform,
}: {
  color: string;
  transform: string;
}): ReactElement {
  return (
    <G transform={transform}>
      <Shape
        path="M0 -7.5 C4 -9 8 -14 13 -16 C17 -17 18 -13 15 -10 L13 -7 H27 C34 -6 34 6 27 7 L12 9 C7 9 4 8 0 7.5"
        color={color}
      />
      <Stroke
        path="M20 -3 H30 M20 0.5 H31 M20 4 H30"
        color={PALETTE.outline}
        width={0.8}
      />
    </G>
  );
}

function Eye({
  x,
  y,
  isOpen,
}: {
  x: number;
  y: number;
  isOpen: boolean;
}): ReactElement {
  return isOpen ? (
    <Circle cx={x} cy={y} r={1.8} fill={PALETTE.outline} />
  ) : (
    <Stroke
      path={`M${x - 3} ${y} q3 2.5 6 0`}
      color={PALETTE.outline}
      width={1.2}
    />
  );
}

const HEAD_COLORS = {
  rescuer: { skin: PALETTE.rescuerSkin, hair: PALETTE.rescuerHair },
  casualty: { skin: PALETTE.casualtySkin, hair: PALETTE.casualtyHair },
  infant: { skin: PALETTE.casualtySkin, hair: null },
};

interface HeadProps {
  person: keyof typeof HEAD_COLORS;
  /** Before it, the head is upright, 40 units high and centred on the origin. */
  transform: string;
}

export function FrontHead({ person, transform }: HeadProps): ReactElement {
  const { skin, hair } = HEAD_COLORS[person];
  return (
    <G transform={transform}>
      <Limb path="M-17 0 V3 M17 0 V3" color={skin} width={4} />
      <Ellipse
        rx={17}
        ry={19}
        fill={skin}
        stroke={PALETTE.outline}
        strokeWidth={OUTLINE_WIDTH}
      />
      {hair && (
        <Shape
          path="M-17 0 C-23 -28 23 -28 17 0 C14 -4 12 -7 10 -10 C2 -6 -10 -9 -17 0 Z"
          color={hair}
        />
      )}
      <Stroke path="M-2.5 12 h5" color={PALETTE.outline} width={1.2} />
      <Eye x={-7} y={3} isOpen={person === 'rescuer'} />
      <Eye x={7} y={3} isOpen={person === 'rescuer'} />
    </G>
  );
}

/** Before `transform`, it faces right. */
export function ProfileHead({ person, transform }: HeadProps): ReactElement {
  const { skin, hair } = HEAD_COLORS[person];
  return (
    <G transform={transform}>
      <Shape
        path="M-18 -2 C-18 -24 17 -25 17 -3 L21 5 L17 7 C17 14 16 19 10 19 C-4 19 -18 12 -18 -2 Z"
        color={skin}
      />
      {hair && (
        <Shape
          path="M16 -10 C10 -27 -21 -24 -19 -1 C-19 5 -16 9 -13 11 C-9 7 -8 2 -6 -2 C2 -3 6 -10 16 -10 Z"
          color={hair}
        />
      )}
      <Stroke
        path="M12 12 h4 M-1 1 c-5 -2 -5 7 0 6"
        color={PALETTE.outline}
        width={1.2}
      />
      <Eye x={10.5} y={0} isOpen={person === 'rescuer'} />
    </G>
  );
}
