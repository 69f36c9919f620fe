import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text,
} from 'react-native-svg';
import { useLanguage } from '../../hooks/useLanguage';
import { fonts, useTheme } from '../../theme';
import { formatCardinalPoint } from './formatDirection';

const FACE_RADIUS = 136;
const HUB_RADIUS = 66;
const TICK_OUTER_RADIUS = 128;

const TICK_ANGLES = Array.from({ length: 71 }, (_, index) => (index + 1) * 5);
const LETTER_ANGLES = [0, 90, 180, 270];
const NUMERAL_ANGLES = [30, 60, 120, 150, 210, 240, 300, 330];

/** A square canvas with the origin at its centre. Negative y is up. */
function DialLayer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-150 -150 300 300"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/** The fixed part: a lighthouse beam that points where the phone points. */
export const DialFace = memo((): ReactElement => {
  const { colors } = useTheme();
  return (
    <DialLayer>
      <Defs>
        <LinearGradient id="beam" x1="0" y1="1" x2="0" y2="0">
          <Stop offset="0.45" stopColor={colors.onBrand} stopOpacity={0.36} />
          <Stop offset="1" stopColor={colors.onBrand} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <Circle r={149} fill={colors.tones.primary.tint} />
      <Circle r={FACE_RADIUS} fill={colors.brand} />
      <Path
        d={`M0 0 L-35.2 -131.4 A${FACE_RADIUS} ${FACE_RADIUS} 0 0 1 35.2 -131.4 Z`}
        fill="url(#beam)"
      />
      <Circle
        r={HUB_RADIUS}
        fill={colors.brandOverlay}
        stroke={colors.onBrand}
        strokeOpacity={0.25}
      />
      <Path d="M0 -149 L8 -137 H-8 Z" fill={colors.primary} />
    </DialLayer>
  );
});

function Tick({ angle }: { angle: number }): ReactElement {
  const { colors } = useTheme();
  const isMajor = angle % 30 === 0;
  return (
    <Line
      transform={`rotate(${angle})`}
      y1={-TICK_OUTER_RADIUS}
      y2={-TICK_OUTER_RADIUS + (isMajor ? 12 : 6)}
      stroke={colors.onBrand}
      strokeOpacity={isMajor ? 1 : 0.5}
      strokeWidth={isMajor ? 2 : 1.25}
      strokeLinecap="round"
    />
  );
}

/** The rotating part, drawn with north at the top. */
export const DialRose = memo((): ReactElement => {
  const { colors } = useTheme();
  const language = useLanguage();
  return (
    <DialLayer>
      {TICK_ANGLES.map(angle => (
        <Tick key={angle} angle={angle} />
      ))}
      <Path
        d="M0 -130 L8 -114 H-8 Z"
        fill={colors.emergency}
        stroke={colors.onBrand}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {NUMERAL_ANGLES.map(angle => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Text
            y={-99}
            textAnchor="middle"
            fontFamily={fonts.medium}
            fontSize={12}
            fill={colors.onBrandSecondary}
          >
            {angle}
          </Text>
        </G>
      ))}
      {LETTER_ANGLES.map(angle => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Text
            y={-86}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={26}
            fill={colors.onBrand}
          >
            {formatCardinalPoint(angle, language).charAt(0)}
          </Text>
        </G>
      ))}
    </DialLayer>
  );
});

/** An arrow on the rim. It rotates with the rose. */
export const DestinationMarker = memo(
  ({ bearing }: { bearing: number }): ReactElement => {
    const { colors } = useTheme();
    return (
      <DialLayer>
        <G transform={`rotate(${bearing}) translate(0 -132)`}>
          <Circle
            r={16}
            fill={colors.onBrand}
            stroke={colors.primary}
            strokeWidth={3}
          />
          <Path d="M0 -10 L7.5 8 L0 4 L-7.5 8 Z" fill={colors.brand} />
        </G>
      </DialLayer>
    );
  },
);
