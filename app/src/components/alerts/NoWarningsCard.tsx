import { formatTime, type AreaTimeZone, type AreaWarnings } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { SourceLine, StatusCard } from '../common';

interface NoWarningsCardProps {
  coverage: AreaWarnings['coverage'];
  fetchedAt: string | null;
  timeZone: AreaTimeZone;
}

/** Says why a list of warnings is empty. Only current and complete data reads "No warnings". */
export function NoWarningsCard({
  coverage,
  fetchedAt,
  timeZone,
}: NoWarningsCardProps): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions(timeZone);
  if (coverage === 'unavailable' || fetchedAt === null) {
    return (
      <StatusCard
        icon="cloud-off"
        title={t('warnings.unavailable')}
        message={t('warnings.unavailableHint')}
      />
    );
  }

  const sourceLine = (
    <SourceLine sourceId="ipma" fetchedAt={fetchedAt} timeZone={timeZone} />
  );
  switch (coverage) {
    case 'current':
      return (
        <StatusCard tone="green" icon="check" title={t('warnings.none')}>
          {sourceLine}
        </StatusCard>
      );
    case 'stale':
      return (
        <StatusCard
          icon="history"
          title={t('warnings.noneKnownAt', {
            time: formatTime(fetchedAt, timeFormatOptions),
          })}
          message={t('warnings.staleHint')}
        >
          {sourceLine}
        </StatusCard>
      );
    case 'incomplete':
      return (
        <StatusCard
          icon="help-outline"
          title={t('warnings.incomplete')}
          message={t('warnings.incompleteHint')}
        >
          {sourceLine}
        </StatusCard>
      );
  }
}
