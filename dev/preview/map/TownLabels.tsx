import { getDistrict, MUNICIPALITIES } from '@farol/core';
import type { ReactElement } from 'react';
import { toPixel, type Size, type Transform } from './projection';

interface TownLabelsProps {
  transform: Transform;
  size: Size;
  textColor: string;
  outlineColor: string;
}

const MIN_CAPITAL_SCALE = 55;
const MIN_TOWN_SCALE = 450;

export function TownLabels({
  transform,
  size,
  textColor,
  outlineColor,
}: TownLabelsProps): ReactElement {
  const towns = MUNICIPALITIES.filter(({ code, districtCode }) => {
    const isCapital = getDistrict(districtCode).capitalCode === code;
    return transform.scale > (isCapital ? MIN_CAPITAL_SCALE : MIN_TOWN_SCALE);
  })
    .map(town => ({ ...town, ...toPixel(town, transform, size) }))
    .filter(({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height);
  return (
    <g
      fontFamily="Inter-Medium"
      fontSize={transform.scale > MIN_TOWN_SCALE ? 11 : 9}
      textAnchor="middle"
      fill={textColor}
      stroke={outlineColor}
      strokeWidth={2}
      strokeLinejoin="round"
      paintOrder="stroke"
    >
      {towns.map(({ code, name, x, y }) => (
        <text key={code} x={x} y={y}>
          {name}
        </text>
      ))}
    </g>
  );
}
