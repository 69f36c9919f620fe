import { formatCalendarDate } from '@farol/core';
import type { Attribution } from '@farol/core/references';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useLinking } from '../../hooks/useLinking';
import { Column, ListGroup, ListRow, Notice } from '../common';
import { SourceRow } from './SourceRow';

/** The sources, references and review date of a bundled text. */
export function AttributionSection({
  attribution: { sourceIds, references, reviewedAt },
}: {
  attribution: Attribution;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const linking = useLinking();
  return (
    <Column gap="base">
      {sourceIds.length > 0 && (
        <ListGroup title={t('references.sources')}>
          {sourceIds.map(sourceId => (
            <SourceRow key={sourceId} sourceId={sourceId} />
          ))}
        </ListGroup>
      )}
      {references.length > 0 && (
        <ListGroup title={t('references.references')}>
          {references.map(({ publisher, title, year, type, url }) => (
            <ListRow
              key={`${publisher} ${title}`}
              title={publisher}
              subtitle={`${title}\n${year ?? t('references.undated')} · ${t(
                `common.sourceType.${type}`,
              )}`}
              trailingIcon="open-in-new"
              onPress={() => linking.openUrl(url)}
            />
          ))}
        </ListGroup>
      )}
      <Notice
        icon="fact-check"
        title={t('references.reviewedAt', {
          date: formatCalendarDate(reviewedAt, language),
        })}
        message={t('references.authorship')}
      />
    </Column>
  );
}
