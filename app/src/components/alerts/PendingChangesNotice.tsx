import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsynchronizedChanges } from '../../notifications/useUnsynchronizedChanges';
import { Notice } from '../common';

/** Renders nothing while the server has every change that affects alerts. */
export function PendingChangesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { hasChanges } = useUnsynchronizedChanges();
  return hasChanges ? (
    <Notice icon="sync-problem" message={t('saved.pendingChanges')} />
  ) : null;
}
