import { getHazardName } from '@farol/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoundaries } from '../../api/useBoundaries';
import { HAZARD_ICONS } from '../../components/alerts/hazardIcons';
import {
  AppText,
  BottomSheet,
  Card,
  Column,
  FreshnessBanner,
  Row,
  SourceLine,
} from '../../components/common';
import { MarkerSymbol, type MarkerAppearance } from '../../components/maps';
import { ACTIVE_INCIDENT_TONES } from '../../components/wildfire/incidentAppearance';
import { useLanguage } from '../../hooks/useLanguage';
import { ColorScale } from './ColorScale';
import { LAYER_ICONS, LAYER_SOURCE_IDS, LAYERS, type Layer } from './layers';
import { useLayerCollections } from './useLayerCollections';

function SymbolRow({
  label,
  ...appearance
}: MarkerAppearance & { label: string }): ReactElement {
  return (
    <Row gap="xs">
      <MarkerSymbol {...appearance} />
      <AppText variant="secondary">{label}</AppText>
    </Row>
  );
}

export function LegendSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const collections = useLayerCollections();
  const boundaries = useBoundaries();
  const symbols: Record<Layer, ReactNode> = {
    warnings: <ColorScale layer="warnings" />,
    fireRisks: <ColorScale layer="fireRisks" />,
    incidents: (
      <Column>
        {(['fire', 'flood'] as const).map(hazard => (
          <SymbolRow
            key={hazard}
            tone={ACTIVE_INCIDENT_TONES[hazard]}
            icon={HAZARD_ICONS[hazard]}
            label={getHazardName(hazard, language)}
          />
        ))}
        <SymbolRow
          tone="neutral"
          icon={HAZARD_ICONS.fire}
          label={t('maps.legend.inactiveIncident')}
        />
      </Column>
    ),
    hotspots: (
      <SymbolRow
        tone="orange"
        text="3"
        label={t('wildfire.hotspots.unconfirmed')}
      />
    ),
    earthquakes: (
      <SymbolRow
        tone="purple"
        icon={LAYER_ICONS.earthquakes}
        label={getHazardName('earthquake', language)}
      />
    ),
  };
  return (
    <BottomSheet title={t('maps.legend.title')} onClose={onClose}>
      {LAYERS.map(layer => (
        <Card key={layer}>
          <AppText role="heading" variant="cardTitle">
            {t(`maps.layer.${layer}`)}
          </AppText>
          {symbols[layer]}
          <AppText variant="secondary">
            {t(`maps.description.${layer}`)}
          </AppText>
          <SourceLine
            sourceId={LAYER_SOURCE_IDS[layer]}
            fetchedAt={collections[layer].data?.fetchedAt}
          />
        </Card>
      ))}
      <Card>
        <AppText role="heading" variant="cardTitle">
          {t('maps.layer.boundaries')}
        </AppText>
        <FreshnessBanner collection={boundaries} ageBasis="checkedAt" />
        <SourceLine sourceId="dgt" fetchedAt={boundaries.data?.fetchedAt} />
      </Card>
    </BottomSheet>
  );
}
