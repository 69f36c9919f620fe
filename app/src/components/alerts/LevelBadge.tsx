import { getLevelTitle, type AlertLevel } from '@farol/core';
import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { Badge, type IconName } from '../common';

/** A circle, a triangle and an octagon, so that the levels differ without colour. */
export const LEVEL_ICONS: Record<AlertLevel, IconName> = {
  yellow: 'error-outline',
  orange: 'warning',
  red: 'report',
};

export function LevelBadge({ level }: { level: AlertLevel }): ReactElement {
  return (
    <Badge
      tone={level}
      icon={LEVEL_ICONS[level]}
      label={getLevelTitle(level, useLanguage())}
    />
  );
}
