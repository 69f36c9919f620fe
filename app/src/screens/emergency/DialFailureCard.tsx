import { EMERGENCY_NUMBER } from '@farol/core/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Stays on the screen, unlike the toast that other numbers get. */
export function DialFailureCard(): ReactElement {
  const { t } = useTranslation();
  const message = t('common.dialFailed', { phoneNumber: EMERGENCY_NUMBER });
  useAnnouncement(message);
  return (
    <Card tone="red" accessibilityLabel={message}>
      <AppText variant="display" tone="red">
        {EMERGENCY_NUMBER}
      </AppText>
      <AppText variant="step">{message}</AppText>
    </Card>
  );
}
