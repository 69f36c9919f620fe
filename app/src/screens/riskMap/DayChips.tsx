import { capitalizeText, formatDay } from '@farol/core';
import { getFireRiskDate } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { Chip, Row } from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';

export interface DayProps {
  /** 0 for today and 1 for tomorrow. */
  dayOffset: number;
  onChangeDay(dayOffset: number): void;
}

export function DayChips({ dayOffset, onChangeDay }: DayProps): ReactElement {
  const timeFormatOptions = useTimeFormatOptions('Europe/Lisbon');
  return (
    <Row role="radiogroup" gap="sm" isWrapping>
      {[0, 1].map(offset => {
        const date = getFireRiskDate(timeFormatOptions.now, offset);
        return (
          <Chip
            key={offset}
            label={capitalizeText(formatDay(date, timeFormatOptions))}
            isSelected={offset === dayOffset}
            onPress={() => onChangeDay(offset)}
          />
        );
      })}
    </Row>
  );
}
