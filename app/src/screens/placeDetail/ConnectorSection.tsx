import type { Connector } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/common';
import { formatPower } from '../../components/places/formatPlace';
import { useLanguage } from '../../hooks/useLanguage';

export function ConnectorSection({
  connectors,
}: {
  connectors: Connector[];
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListGroup
      title={t('places.connectors.title')}
      footnote={t('places.connectors.hint')}
    >
      {connectors.map(({ type, powerKw, count }) => (
        <ListRow
          key={`${type}:${powerKw}`}
          icon="electrical-services"
          title={`${count} × ${t(`places.connectors.type.${type}`)}`}
          subtitle={
            powerKw === null
              ? t('places.connectors.powerUnknown')
              : formatPower(powerKw, language)
          }
        />
      ))}
      {connectors.length === 0 && (
        <ListRow title={t('places.detail.notListed')} />
      )}
    </ListGroup>
  );
}
