import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common/ToastHost';
import { useServices } from '../runtime/RuntimeContext';
import type { LinkingService } from '../services/linking/linkingService';

/** The linking service, with a toast in place of each rejection. */
export function useLinking(): LinkingService {
  const { linking } = useServices();
  const { t } = useTranslation();
  return useMemo(() => {
    const showOpenFailure = (): void =>
      showToast({ message: t('common.openFailed') });
    return {
      dialNumber: phoneNumber =>
        linking
          .dialNumber(phoneNumber)
          .catch(() =>
            showToast({ message: t('common.dialFailed', { phoneNumber }) }),
          ),
      openUrl: url => linking.openUrl(url).catch(showOpenFailure),
      openDirections: destination =>
        linking.openDirections(destination).catch(showOpenFailure),
      openSystemSettings: () =>
        linking.openSystemSettings().catch(showOpenFailure),
      shareText: text => linking.shareText(text).catch(showOpenFailure),
    };
  }, [linking, t]);
}
