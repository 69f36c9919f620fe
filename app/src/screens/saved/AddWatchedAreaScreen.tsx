import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaPicker } from '../../components/areas/AreaPicker';
import { Screen } from '../../components/common';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import type { StackScreenProps } from '../../navigation/routes';
import { useWatchedAreaActions } from './useWatchedAreaActions';
import { WatchCurrentAreaButton } from './WatchCurrentAreaButton';

export function AddWatchedAreaScreen({
  navigation,
}: StackScreenProps<'AddWatchedArea'>): ReactElement {
  const { t } = useTranslation();
  const currentArea = useCurrentArea();
  const { watchArea } = useWatchedAreaActions();
  return (
    <Screen title={t('saved.addArea')}>
      <AreaPicker
        onSelect={area => {
          watchArea(area, null);
          navigation.goBack();
        }}
        header={
          currentArea ? (
            <WatchCurrentAreaButton
              currentArea={currentArea}
              onDone={navigation.goBack}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
