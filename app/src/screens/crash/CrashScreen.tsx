import { EMERGENCY_NUMBER } from '@farol/core/phoneNumbers';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Button,
  EmptyState,
  ScrollBody,
  type FallbackProps,
} from '../../components/common';
import { useLinking } from '../../hooks/useLinking';
import { createThemedStyles } from '../../theme';

/** Replaces a screen, or the whole navigator, that threw. It dials directly, because navigation may be what failed. */
export function CrashScreen({ onRetry }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const linking = useLinking();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyState
          icon="error-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button
            variant="emergency"
            icon="call"
            label={t('common.call112')}
            onPress={() => linking.dialNumber(EMERGENCY_NUMBER)}
          />
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={onRetry}
          />
          {navigation?.canGoBack() && (
            <Button
              variant="text"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </EmptyState>
      </ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
