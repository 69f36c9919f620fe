import type { Region } from '@farol/core';
import { listHealthLines } from '@farol/core/phoneNumbers';
import type { PlaceCategory } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinking } from '../../hooks/useLinking';
import { Button, Column, EmergencyButton, Notice } from '../common';

interface CategoryAdviceProps {
  category: PlaceCategory;
  /** Selects the health line. Null offers those of every region. */
  region: Region | null;
}

/** Says whom to call before going to a hospital or fetching an AED. Renders nothing for other categories. */
export function CategoryAdvice({
  category,
  region,
}: CategoryAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const linking = useLinking();
  if (category === 'aed') {
    return (
      <Column gap="sm">
        <Notice
          tone="red"
          icon="warning-amber"
          title={t('places.advice.aedTitle')}
          message={t('places.advice.aed')}
        />
        <EmergencyButton />
      </Column>
    );
  }
  if (category === 'hospital') {
    return (
      <Column gap="sm">
        <Notice
          title={t('places.advice.hospitalTitle')}
          message={t('places.advice.hospital')}
        />
        {listHealthLines(region).map(({ name, phoneNumber, displayNumber }) => (
          <Button
            key={phoneNumber}
            variant="secondary"
            icon="call"
            label={`${name} · ${displayNumber}`}
            accessibilityLabel={t('places.advice.callLine', { name })}
            onPress={() => linking.dialNumber(phoneNumber)}
          />
        ))}
      </Column>
    );
  }
  return null;
}
