import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/common';
import { useStores } from './RuntimeContext';

/** Tells the user when a change to their own data could not be written to storage. */
export function useSaveFailureToast(): void {
  const { t } = useTranslation();
  const unsavedKeys = useStore(
    useStores().storageStatus,
    state => state.unsavedKeys,
  );
  useEffect(() => {
    if (unsavedKeys.length > 0) {
      showToast({ message: t('common.saveFailed') });
    }
  }, [unsavedKeys, t]);
}
