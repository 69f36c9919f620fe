import type { ReactElement } from 'react';
import {
  Arrow,
  FrontHead,
  Limb,
  OpenHand,
  PALETTE,
  ProfileHead,
  Shape,
  Stroke,
} from './drawingParts';

/** The rescuer kneels beside the chest, with straight arms and the shoulders above the hands. */
export function ChestCompressionDrawing(): ReactElement {
  return (
    <>
      <Stroke path="M20 182 H300" color={PALETTE.furniture} width={2} />
      {/* Rescuer, behind the casualty */}
      <Limb
        path="M108 112 L102 166 M136 112 L142 166"
        color={PALETTE.rescuerTrousers}
        width={24}
      />
      <Shape
        path="M96 54 Q122 42 148 54 L146 114 H98 Z"
        color={PALETTE.rescuerShirt}
      />
      <FrontHead person="rescuer" transform="translate(122 33) scale(0.95)" />
      {/* Casualty */}
      <Limb path="M66 165 H92" color={PALETTE.casualtySkin} width={15} />
      <Limb path="M286 174 L290 152" color={PALETTE.furniture} width={11} />
      <Limb
        path="M186 166 L232 167 L272 168"
        color={PALETTE.casualtyTrousers}
        width={25}
      />
      <Shape
        path="M86 160 C88 144 110 141 130 143 C150 145 168 151 188 151 V181 H96 C88 181 85 172 86 160 Z"
        color={PALETTE.casualtyShirt}
      />
      <Limb path="M128 173 H188" color={PALETTE.casualtySkin} width={11} />
      <OpenHand
        color={PALETTE.casualtySkin}
        transform="translate(186 173) scale(0.8)"
      />
      <Limb path="M102 169 L130 172" color={PALETTE.casualtyShirt} width={15} />
      <ProfileHead
        person="casualty"
        transform="translate(55 162) rotate(-98)"
      />
      {/* Arms and hands */}
      <Limb path="M113 138 H131" color={PALETTE.rescuerShadedSkin} width={9} />
      <Limb
        path="M98 64 L117 126 M146 64 L127 126"
        color={PALETTE.rescuerSkin}
        width={13}
      />
      <Limb path="M114 131 H130" color={PALETTE.rescuerSkin} width={11} />
      <Stroke
        path="M116 131 v5 M122 131 v5 M128 131 v5"
        color={PALETTE.outline}
        width={1}
      />
      <Limb
        path="M97 60 L103 80 M147 60 L141 80"
        color={PALETTE.rescuerShirt}
        width={17}
      />
      <Arrow transform="translate(122 106) scale(1.15)" />
    </>
  );
}
