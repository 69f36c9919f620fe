import { formatTime, type Region } from '@farol/core';
import { getIncidentCoverage } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { SourceLine, StatusCard } from '../common';

interface NoFiresCardProps {
  region: Region;
  fetchedAt: string | null;
  /** The area that was searched, such as "Within 25 km of you". */
  scope: string;
}

/** Says why a list of fires is empty. Only current data for the mainland reads "No fires reported". */
export function NoFiresCard({
  region,
  fetchedAt,
  scope,
}: NoFiresCardProps): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  const coverage = getIncidentCoverage(
    region,
    fetchedAt,
    timeFormatOptions.now,
  );
  if (coverage === 'notPublished') {
    return (
      <StatusCard
        icon="help-outline"
        title={t('wildfire.notPublished')}
        message={t('wildfire.fires.notPublishedHint')}
      />
    );
  }
  if (fetchedAt === null) {
    return (
      <StatusCard
        icon="cloud-off"
        title={t('wildfire.fires.unavailable')}
        message={t('wildfire.fires.unavailableHint')}
      />
    );
  }

  const sourceLine = <SourceLine sourceId="anepc" fetchedAt={fetchedAt} />;
  return coverage === 'current' ? (
    <StatusCard icon="check" title={t('wildfire.fires.none')} message={scope}>
      {sourceLine}
    </StatusCard>
  ) : (
    <StatusCard
      icon="history"
      title={t('warnings.noneKnownAt', {
        time: formatTime(fetchedAt, timeFormatOptions),
      })}
      message={t('wildfire.fires.staleHint')}
    >
      {sourceLine}
    </StatusCard>
  );
}
