import type { Area } from '@farol/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAreaSubtitle } from '../../components/areas/formatAreaSubtitle';
import {
  AppText,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '../../components/common';
import { usePositionRelation } from '../../hooks/useCurrentArea';
import { spacing, useTheme } from '../../theme';
import { formatTemperature } from './formatTemperature';
import { useLocalWeather } from './useLocalWeather';

/** A longer name does not fit on one line of a 360-point screen at the title size. */
const MAX_TITLE_LENGTH = 13;

export function HomeHeader({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { observation } = useLocalWeather(area);
  const temperature =
    observation && `${formatTemperature(observation.item.temperatureCelsius)}C`;
  const relation = usePositionRelation();
  const title = {
    inside: area.name,
    near: t('maps.nearArea', { name: area.name }),
    outside: t('maps.outsidePortugal'),
  }[relation ?? 'inside'];
  const areaDescription =
    relation === 'outside'
      ? t('maps.showingArea', { name: area.name })
      : formatAreaSubtitle(area, t);
  const subtitle = [areaDescription, temperature].filter(Boolean).join(' · ');
  return (
    <>
      <Touchable
        aria-label={`${title}, ${subtitle}. ${t('areas.changeArea')}`}
        onPress={() => navigation.navigate('AreaPicker')}
        style={styles.areaButton}
      >
        <Row gap="xs">
          <AppText
            variant={title.length > MAX_TITLE_LENGTH ? 'cardTitle' : 'title'}
            color="onBrand"
          >
            {title}
          </AppText>
          <Icon name="expand-more" color={colors.onBrand} />
        </Row>
        <AppText variant="secondary" color="onBrandSecondary">
          {subtitle}
        </AppText>
      </Touchable>
      <IconButton
        icon="settings"
        color={colors.onBrand}
        accessibilityLabel={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  areaButton: {
    flex: 1,
    minHeight: 76,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
