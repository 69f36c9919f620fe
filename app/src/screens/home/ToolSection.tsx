import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Tile, TileGrid } from '../../components/common';

const TOOLS = [
  { routeName: 'Assistant', icon: 'forum', tone: 'primary' },
  { routeName: 'Compass', icon: 'explore', tone: 'purple' },
  { routeName: 'Emergency', icon: 'my-location', tone: 'purple' },
  { routeName: 'SafetyGuides', icon: 'menu-book', tone: 'primary' },
] as const;

/** The tiles avoid the level colours, which on Home mean a warning. */
export function ToolSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('home.tools.title')}>
      <TileGrid>
        {TOOLS.map(({ routeName, icon, tone }) => (
          <Tile
            key={routeName}
            icon={icon}
            tone={tone}
            label={t(`home.tools.${routeName}`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
