import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, TopToolbar } from '../../components/common';
import { LAYER_ICONS, LAYERS, type Layer } from './layers';

interface LayerChipsProps {
  role: 'radio' | 'checkbox';
  selectedLayers: Layer[];
  onPress(layer: Layer): void;
}

export function LayerChips({
  role,
  selectedLayers,
  onPress,
}: LayerChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TopToolbar>
      <ChipRow>
        {LAYERS.map(layer => (
          <Chip
            key={layer}
            role={role}
            icon={LAYER_ICONS[layer]}
            label={t(`maps.layer.${layer}`)}
            isSelected={selectedLayers.includes(layer)}
            onPress={() => onPress(layer)}
          />
        ))}
      </ChipRow>
    </TopToolbar>
  );
}
