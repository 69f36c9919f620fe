import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentAreaPicker } from '../../components/areas/CurrentAreaPicker';
import { Screen } from '../../components/common';
import type { StackScreenProps } from '../../navigation/routes';

export function AreaPickerScreen({
  navigation,
}: StackScreenProps<'AreaPicker'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('areas.chooseArea')}>
      <CurrentAreaPicker onDone={navigation.goBack} />
    </Screen>
  );
}
