import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/common';
import { spacing } from '../../theme';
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
    <View style={styles.container}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
});
