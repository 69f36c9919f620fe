import type { ReactElement } from 'react';
import {
  FrontHead,
  Limb,
  OpenHand,
  PALETTE,
  Shape,
  Stroke,
  Target,
} from './drawingParts';

/** Both thumbs on the lower half of the breastbone, with the fingers around the back. */
export function InfantThumbPositionDrawing(): ReactElement {
  return (
    <>
      {/* Infant's limbs */}
      <Limb
        path="M136 76 L110 72 L103 56 M184 76 L210 72 L217 56"
        color={PALETTE.casualtySkin}
        width={14}
      />
      <OpenHand
        color={PALETTE.casualtySkin}
        transform="translate(104 58) scale(-1 1) rotate(-66) scale(0.65 0.95)"
      />
      <OpenHand
        color={PALETTE.casualtySkin}
        transform="translate(216 58) rotate(-66) scale(0.65 0.95)"
      />
      <Limb
        path="M146 160 L134 184 L142 210 M174 160 L186 184 L178 210"
        color={PALETTE.casualtySkin}
        width={18}
      />
      {/* Fingers, behind the chest */}
      <Limb
        path="M136 92 Q118 92 112 108 M184 92 Q202 92 208 108"
        color={PALETTE.rescuerShadedSkin}
        width={9}
      />
      {/* Infant's trunk */}
      <Shape
        path="M146 60 C134 64 127 70 128 86 C126 110 126 134 130 152 H190 C194 134 194 110 192 86 C193 70 186 64 174 60 Z"
        color={PALETTE.casualtySkin}
      />
      <Stroke
        path="M138 76 L122 74 M182 76 L198 74"
        color={PALETTE.casualtySkin}
        width={14}
      />
      <Shape
        path="M129 149 Q160 156 191 149 L190 160 Q174 164 169 180 H151 Q146 164 130 160 Z"
        color={PALETTE.white}
      />
      <Stroke
        path="M141 90 h0.1 M179 90 h0.1 M160 141 h0.1"
        color={PALETTE.contour}
        width={3}
      />
      <FrontHead person="infant" transform="translate(160 36) scale(1.45)" />
      <Target x={160} y={99} radius={15} />
      {/* Hands */}
      <Shape
        path="M44 204 L94 140 C96 122 100 104 116 100 C122 99 127 100 128 102 L127 118 C136 116 144 108 149 98 C153 91 162 95 159 103 C155 120 142 134 132 144 C128 150 122 154 117 157 L82 204 Z"
        color={PALETTE.rescuerSkin}
      />
      <Shape
        path="M276 204 L226 140 C224 122 220 104 204 100 C198 99 193 100 192 102 L193 118 C184 116 176 108 171 98 C167 91 158 95 161 103 C165 120 178 134 188 144 C192 150 198 154 203 157 L238 204 Z"
        color={PALETTE.rescuerSkin}
      />
    </>
  );
}
