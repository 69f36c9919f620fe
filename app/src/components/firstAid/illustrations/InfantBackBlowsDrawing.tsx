import type { ReactElement } from 'react';
import {
  Arrow,
  Limb,
  OpenHand,
  PALETTE,
  ProfileHead,
  Shape,
  Stroke,
} from './drawingParts';

/** The infant lies face down on the forearm and thigh of a seated rescuer, with the head low and the jaw supported. */
export function InfantBackBlowsDrawing(): ReactElement {
  return (
    <>
      {/* Seated rescuer */}
      <Limb
        path="M206 168 H282 M274 168 V210"
        color={PALETTE.furniture}
        width={7}
      />
      <Limb
        path="M246 146 L134 166 L126 220"
        color={PALETTE.rescuerTrousers}
        width={32}
      />
      <Limb path="M236 40 L242 58" color={PALETTE.rescuerSkin} width={14} />
      {/* Striking arm */}
      <Limb
        path="M232 68 L190 50 L150 58"
        color={PALETTE.rescuerSkin}
        width={14}
      />
      <OpenHand
        color={PALETTE.rescuerSkin}
        transform="translate(152 58) scale(-1 1) rotate(14)"
      />
      <Limb path="M234 68 L212 59" color={PALETTE.rescuerShirt} width={19} />
      <Shape
        path="M226 58 C236 48 258 52 264 68 C272 90 272 116 270 136 H224 C226 110 216 80 226 58 Z"
        color={PALETTE.rescuerShirt}
      />
      <ProfileHead
        person="rescuer"
        transform="translate(229 28) scale(-1 1) rotate(24)"
      />
      {/* Supporting arm */}
      <Limb
        path="M244 74 L208 128 L122 147"
        color={PALETTE.rescuerSkin}
        width={15}
      />
      <Limb path="M245 72 L232 92" color={PALETTE.rescuerShirt} width={20} />
      {/* Infant */}
      <Limb
        path="M192 110 L200 134 L222 140"
        color={PALETTE.casualtySkin}
        width={13}
      />
      <Limb path="M138 122 L176 113" color={PALETTE.casualtyShirt} width={29} />
      <Shape
        path="M176 97 C192 90 204 98 204 110 C204 120 196 126 184 127 Z"
        color={PALETTE.white}
      />
      <Limb
        path="M142 124 L148 146 L140 161"
        color={PALETTE.casualtySkin}
        width={9}
      />
      {/* Hand on the jawbone, clear of the mouth */}
      <ProfileHead
        person="infant"
        transform="translate(104 127) scale(-1 1) rotate(100)"
      />
      <Limb
        path="M128 147 L120 139 L116 133 M128 148 L119 151"
        color={PALETTE.rescuerSkin}
        width={7}
      />
      <Stroke path="M136 144 L127 146" color={PALETTE.rescuerSkin} width={13} />
      <Arrow transform="translate(143 105) rotate(4) scale(0.9)" />
    </>
  );
}
