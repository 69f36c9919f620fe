import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clearCache } from '../../api/collectionQueries';
import { ConfirmationSheet, ListRow, showToast } from '../../components/common';
import { useRuntime } from '../../runtime/RuntimeContext';

export function ClearCacheRow(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClearing(): Promise<void> {
    setIsConfirming(false);
    try {
      await clearCache(runtime);
      showToast({ message: t('settings.cacheCleared') });
    } catch {
      showToast({ message: t('settings.clearCacheFailed') });
    }
  }

  return (
    <>
      <ListRow
        icon="cleaning-services"
        title={t('settings.clearCache')}
        subtitle={t('settings.clearCacheHint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.clearCache')}
          message={t('settings.clearCacheConfirmation')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmClearing}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
