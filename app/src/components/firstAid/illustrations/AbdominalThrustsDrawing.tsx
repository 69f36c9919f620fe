import type { ReactElement } from 'react';
import {
  Arrow,
  Limb,
  OpenHand,
  PALETTE,
  ProfileHead,
  Shape,
  Stroke,
  Target,
} from './drawingParts';

/** The rescuer stands behind the casualty, with a fist between the navel and the breastbone. */
export function AbdominalThrustsDrawing(): ReactElement {
  return (
    <>
      {/* Rescuer */}
      <Limb
        path="M218 160 L206 220 M226 160 L246 220"
        color={PALETTE.rescuerTrousers}
        width={30}
      />
      <Limb path="M204 40 L208 60" color={PALETTE.rescuerSkin} width={15} />
      <Shape
        path="M190 62 C200 48 226 52 232 70 C240 100 242 130 242 160 H198 C196 130 182 90 190 62 Z"
        color={PALETTE.rescuerShirt}
      />
      <ProfileHead
        person="rescuer"
        transform="translate(199 28) scale(-1.05 1.05) rotate(12)"
      />
      {/* Casualty */}
      <Limb
        path="M174 166 L164 220"
        color={PALETTE.casualtyTrousers}
        width={36}
      />
      <Limb path="M120 54 L134 72" color={PALETTE.casualtySkin} width={15} />
      <Shape
        path="M118 80 C120 62 144 54 158 68 C178 92 192 126 196 156 L152 166 C148 140 120 110 118 80 Z"
        color={PALETTE.casualtyShirt}
      />
      <ProfileHead
        person="casualty"
        transform="translate(110 44) scale(-1.05 1.05) rotate(28)"
      />
      <Limb
        path="M136 82 L106 110 L110 92"
        color={PALETTE.casualtySkin}
        width={13}
      />
      <OpenHand
        color={PALETTE.casualtySkin}
        transform="translate(110 94) rotate(-62) scale(0.9)"
      />
      <Limb path="M138 80 L125 92" color={PALETTE.casualtyShirt} width={18} />
      {/* Rescuer's arm and fist */}
      <Limb
        path="M210 76 L194 122 L146 128"
        color={PALETTE.rescuerSkin}
        width={15}
      />
      <Target x={136} y={128} radius={20} />
      <Limb path="M132 127 H136" color={PALETTE.rescuerShadedSkin} width={22} />
      <Limb path="M135 128 H141" color={PALETTE.rescuerSkin} width={19} />
      <Stroke
        path="M127 123 h8 M126 128 h9 M127 133 h8"
        color={PALETTE.outline}
        width={1}
      />
      <Limb path="M211 74 L204 94" color={PALETTE.rescuerShirt} width={20} />
      <Arrow transform="translate(116 143) rotate(-128) scale(1.25)" />
    </>
  );
}
