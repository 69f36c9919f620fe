import type { ReactElement } from 'react';
import {
  Limb,
  OpenHand,
  PALETTE,
  ProfileHead,
  Shape,
  Stroke,
} from './drawingParts';

/** Seen from above: on the side, with a hand under the cheek and the upper hip and knee at right angles. */
export function RecoveryPositionDrawing(): ReactElement {
  return (
    <>
      {/* Lower arm and leg */}
      <Limb
        path="M98 88 L98 156 L52 160"
        color={PALETTE.casualtySkin}
        width={14}
      />
      <OpenHand
        color={PALETTE.casualtySkin}
        transform="translate(58 159.5) scale(-1 1) rotate(4)"
      />
      <Limb path="M98 86 V116" color={PALETTE.casualtyShirt} width={19} />
      <Limb path="M292 66 L298 88" color={PALETTE.furniture} width={12} />
      <Limb
        path="M184 68 L236 70 L282 66"
        color={PALETTE.casualtyTrousers}
        width={25}
      />
      {/* Trunk */}
      <Limb path="M64 76 L92 72" color={PALETTE.casualtySkin} width={16} />
      <Shape
        path="M86 66 C88 48 108 46 126 49 C144 52 160 52 178 48 V94 C156 94 130 100 106 99 C90 98 84 84 86 66 Z"
        color={PALETTE.casualtyShirt}
      />
      {/* Upper leg */}
      <Limb path="M252 140 L254 162" color={PALETTE.furniture} width={12} />
      <Limb
        path="M194 70 L192 136 L242 138"
        color={PALETTE.casualtyTrousers}
        width={26}
      />
      <Shape
        path="M176 48 C196 42 214 50 216 62 L206 94 H176 Z"
        color={PALETTE.casualtyTrousers}
      />
      <Stroke
        path="M194 70 L193 110 M196 68 L230 70"
        color={PALETTE.casualtyTrousers}
        width={24}
      />
      {/* Upper arm, with the hand under the cheek */}
      <Limb
        path="M108 68 L122 118 L74 104"
        color={PALETTE.casualtySkin}
        width={14}
      />
      <OpenHand
        color={PALETTE.casualtySkin}
        transform="translate(74 104) scale(-1.05 -1) rotate(14)"
      />
      <Limb path="M107 66 L114 90" color={PALETTE.casualtyShirt} width={19} />
      <ProfileHead
        person="casualty"
        transform="translate(58 77) scale(-1.1 1.1) rotate(68)"
      />
    </>
  );
}
