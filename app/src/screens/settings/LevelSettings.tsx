import { ALERT_LEVELS, getLevelMeaning } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LEVEL_ICONS } from '../../components/alerts/LevelBadge';
import { ListGroup, SwitchRow } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../runtime/RuntimeContext';

export function LevelSettings(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { notificationLevels, setLevelEnabled } = useStore(
    useStores().alertSettings,
  );
  return (
    <ListGroup
      title={t('notifications.levels.title')}
      footnote={t('notifications.levels.footnote')}
    >
      {ALERT_LEVELS.map(level => (
        <SwitchRow
          key={level}
          icon={LEVEL_ICONS[level]}
          tone={level}
          title={t(`notifications.channels.${level}`)}
          subtitle={getLevelMeaning(level, language)}
          isOn={notificationLevels.includes(level)}
          onChange={isOn => setLevelEnabled(level, isOn)}
        />
      ))}
    </ListGroup>
  );
}
