import { getAreaWarnings, type Alert, type Area } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarnings } from '../../api/useWarnings';
import { useNow } from '../../hooks/useNow';
import { Column, LoadingState, Notice, Section } from '../common';
import { NoWarningsCard } from './NoWarningsCard';
import { WarningCard } from './WarningCard';

interface AreaWarningListProps {
  area: Area;
  /** An `IconButton` at the end of the first heading. */
  action?: ReactElement;
}

function renderCards(warnings: Alert[]): ReactElement[] {
  return warnings.map(warning => (
    <WarningCard key={warning.id} warning={warning} />
  ));
}

/** The area's active warnings, then its upcoming ones, or the reason why there are none. */
export function AreaWarningList({
  area,
  action,
}: AreaWarningListProps): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useWarnings();
  const { active, upcoming, coverage } = getAreaWarnings(
    data,
    area.warningAreaCodes,
    useNow(),
  );

  if (active.length === 0 && upcoming.length === 0) {
    return (
      <Section title={t('warnings.title')} action={action}>
        {isLoading ? (
          <LoadingState label={t('warnings.loading')} />
        ) : (
          <NoWarningsCard
            coverage={coverage}
            fetchedAt={data?.fetchedAt ?? null}
            timeZone={area.timeZone}
          />
        )}
      </Section>
    );
  }
  return (
    <Column gap="base">
      {active.length > 0 && (
        <Section title={t('warnings.active')} action={action}>
          {renderCards(active)}
        </Section>
      )}
      {upcoming.length > 0 && (
        <Section
          title={t('warnings.upcoming')}
          action={active.length > 0 ? undefined : action}
        >
          {renderCards(upcoming)}
        </Section>
      )}
      {coverage === 'incomplete' && (
        <Notice
          icon="help-outline"
          title={t('warnings.incomplete')}
          message={t('warnings.incompleteHint')}
        />
      )}
    </Column>
  );
}
