import type { AreaTimeZone, AreaWarnings } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { SourceLine, StatusCard } from '../common';
import { describeNoWarnings } from './describeNoWarnings';

interface NoWarningsCardProps {
  coverage: AreaWarnings['coverage'];
  fetchedAt: string | null;
  timeZone: AreaTimeZone;
}

export function NoWarningsCard({
  coverage,
  fetchedAt,
  timeZone,
}: NoWarningsCardProps): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions(timeZone);
  return (
    <StatusCard
      {...describeNoWarnings(coverage, fetchedAt, timeFormatOptions, t)}
    >
      {fetchedAt !== null && (
        <SourceLine sourceId="ipma" fetchedAt={fetchedAt} timeZone={timeZone} />
      )}
    </StatusCard>
  );
}
