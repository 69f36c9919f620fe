import {
  formatTime,
  getSource,
  type AreaTimeZone,
  type SourceId,
} from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { AppText } from './AppText';

interface SourceLineProps {
  sourceId: SourceId;
  /** Absent for bundled content. */
  fetchedAt?: string | null;
  timeZone?: AreaTimeZone;
}

/** Returns "IPMA · Official · 14:05". */
export function useSourceText({
  sourceId,
  fetchedAt,
  timeZone,
}: SourceLineProps): string {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions(timeZone);
  const { name, type } = getSource(sourceId);
  return [
    name,
    t(`common.sourceType.${type}`),
    fetchedAt && formatTime(fetchedAt, timeFormatOptions),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SourceLine(props: SourceLineProps): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary">
      {useSourceText(props)}
    </AppText>
  );
}
