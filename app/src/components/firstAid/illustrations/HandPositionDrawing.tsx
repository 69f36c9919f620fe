import type { ReactElement } from 'react';
import {
  FrontHead,
  Limb,
  PALETTE,
  Shape,
  Stroke,
  Target,
} from './drawingParts';

/** The lower half of the breastbone, and the interlocked hands seen from above. */
export function HandPositionDrawing(): ReactElement {
  return (
    <>
      {/* Chest */}
      <Shape
        path="M75 44 V58 C70 68 52 68 42 72 C32 76 29 86 27 96 L17 142 L12 210 H32 L37 146 L46 110 C50 136 56 160 52 210 H118 C114 160 120 136 124 110 L133 146 L138 210 H158 L153 142 L143 96 C141 86 138 76 128 72 C118 68 100 68 95 58 V44 Z"
        color={PALETTE.casualtySkin}
      />
      <FrontHead person="casualty" transform="translate(85 32)" />
      <Stroke
        path="M80 77 Q66 73 52 78 M90 77 Q104 73 118 78 M80 92 Q66 96 54 92 M90 92 Q104 96 116 92 M80 105 Q66 111 54 106 M90 105 Q104 111 116 106 M80 118 Q68 126 55 121 M90 118 Q102 126 115 121 M83 134 Q74 154 59 156 M87 134 Q96 154 111 156 M85 184 v2"
        color={PALETTE.contour}
        width={2}
      />
      <Limb path="M85 80 V130" color={PALETTE.white} width={8} />
      <Target x={85} y={116} radius={16} />
      {/* Lower hand */}
      <Target x={240} y={92} radius={38} />
      <Limb
        path="M206 -10 L234 80"
        color={PALETTE.rescuerShadedSkin}
        width={24}
      />
      <Limb
        path="M252 98 L274 118 M221 122 L212 158 M233 126 L230 168 M246 126 L248 171 M257 122 L266 164"
        color={PALETTE.rescuerShadedSkin}
        width={10}
      />
      <Shape
        path="M222 80 C214 96 213 112 216 128 H263 C266 112 264 96 254 80 Z"
        color={PALETTE.rescuerShadedSkin}
      />
      {/* Upper hand */}
      <Limb path="M276 -10 L244 78" color={PALETTE.rescuerSkin} width={24} />
      <Limb
        path="M228 94 L206 114 M223 118 L221 144 M237 120 L239 149 M250 118 L256 145 M259 112 L270 134"
        color={PALETTE.rescuerSkin}
        width={10}
      />
      <Limb path="M241 98 V106" color={PALETTE.rescuerSkin} width={42} />
      <Stroke path="M252 56 L242 84" color={PALETTE.rescuerSkin} width={24} />
      <Stroke
        path="M228 94 L214 107 M224 108 L222 130 M237 120 L238 134 M250 118 L253 131 M257 108 L264 122"
        color={PALETTE.rescuerSkin}
        width={10}
      />
    </>
  );
}
