import { NATIONAL_HEALTH_LINE, type PhoneLine } from '@farol/core/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinking } from '../../hooks/useLinking';
import { ListRow } from '../common';

interface PhoneLineRowProps {
  line: PhoneLine;
  purpose: 'health' | 'poison' | 'social' | 'burningPermit';
}

/** A row of a `ListGroup` that opens the dialler. */
export function PhoneLineRow({
  line,
  purpose,
}: PhoneLineRowProps): ReactElement {
  const { t } = useTranslation();
  const linking = useLinking();
  const sentences = [
    t(`emergency.lines.purpose.${purpose}`),
    line === NATIONAL_HEALTH_LINE && t('emergency.lines.englishOption'),
    !line.isConfirmed && t('emergency.lines.unconfirmed'),
  ];
  return (
    <ListRow
      icon="call"
      title={`${line.displayNumber} · ${line.name}`}
      subtitle={sentences.filter(Boolean).join('. ')}
      trailingIcon={null}
      onPress={() => linking.dialNumber(line.phoneNumber)}
    />
  );
}
