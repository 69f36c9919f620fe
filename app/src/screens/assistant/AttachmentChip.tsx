import { formatWarningTitle, getHazardName, listAlerts } from '@farol/core';
import { formatIncidentLocation } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIncidents } from '../../api/useIncidents';
import { useWarnings } from '../../api/useWarnings';
import { AppText, Icon, Row, Touchable } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';

interface AttachmentChipProps {
  itemId: string;
  onRemove(): void;
}

function useItemLabel(itemId: string): { title: string; tone: Tone } {
  const { t } = useTranslation();
  const language = useLanguage();
  const alert = listAlerts(useWarnings().data?.items ?? [], useNow()).find(
    ({ id }) => id === itemId,
  );
  const incident = useIncidents().data?.items.find(({ id }) => id === itemId);
  if (alert) {
    return { title: formatWarningTitle(alert, language), tone: alert.level };
  }
  const title = incident
    ? `${getHazardName(incident.hazard, language)} – ${formatIncidentLocation(
        incident,
      )}`
    : t('assistant.attachedItem');
  return { title, tone: 'neutral' };
}

export function AttachmentChip({
  itemId,
  onRemove,
}: AttachmentChipProps): ReactElement {
  const { t } = useTranslation();
  const { title, tone } = useItemLabel(itemId);
  const { tint, text } = useTheme().colors.tones[tone];
  return (
    <Touchable
      aria-label={t('assistant.removeAttachment', { title })}
      onPress={() => onRemove()}
      style={styles.touchTarget}
    >
      <Row gap="sm" style={[styles.chip, { backgroundColor: tint }]}>
        <Icon name="attach-file" size={18} color={text} />
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        <Icon name="close" size={18} color={text} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
});
