import type { Region } from '@farol/core';
import { listHealthLines } from '@farol/core/phoneNumbers';
import type { PlaceCategory } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmergencyCall } from '../../hooks/useEmergencyCall';
import { useLinking } from '../../hooks/useLinking';
import { Column, Notice } from '../common';

interface CategoryAdviceProps {
  category: PlaceCategory;
  /** Selects the health line. */
  region: Region;
}

/** Says whom to call before going to a hospital or fetching an AED, and dials on a press. */
export function CategoryAdvice({
  category,
  region,
}: CategoryAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const linking = useLinking();
  const callEmergencyNumber = useEmergencyCall();
  if (category === 'aed') {
    return (
      <Notice
        tone="red"
        icon="call"
        title={t('places.advice.aedTitle')}
        message={t('places.advice.aed')}
        onPress={callEmergencyNumber}
      />
    );
  }
  if (category !== 'hospital') {
    return null;
  }
  return (
    <Column gap="xs">
      {listHealthLines(region).map(
        ({ name, phoneNumber, displayNumber }, index) => (
          <Notice
            key={phoneNumber}
            tone="primary"
            icon="call"
            title={t(
              index === 0
                ? 'places.advice.hospitalTitle'
                : 'places.advice.otherLine',
              {
                name,
                number: displayNumber.replace(/ /g, '\u00a0'),
              },
            )}
            message={index === 0 ? t('places.advice.hospital') : undefined}
            onPress={() => linking.dialNumber(phoneNumber)}
          />
        ),
      )}
    </Column>
  );
}
