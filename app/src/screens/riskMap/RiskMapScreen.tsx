import { NEARBY_FIRE_RADIUS_KM } from '@farol/core/wildfire';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components/common';
import { getViewportAround, REGION_VIEWPORTS } from '../../components/maps';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import type { TabParamList } from '../../navigation/routes';
import { useServices } from '../../runtime/RuntimeContext';
import { DEFAULT_LAYERS, toggleLayer, type Layer } from './layers';
import { RiskList } from './RiskList';
import { RiskMap } from './RiskMap';
import type { Selection } from './selection';
import { SelectionSheet } from './SelectionSheet';

export function RiskMapScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'RiskMap'>): ReactElement {
  const { t } = useTranslation();
  const hasMap = useServices().MapView !== null;
  const region = useCurrentArea()?.region ?? 'mainland';
  const [camera, setCamera] = useState(REGION_VIEWPORTS[region]);
  const [visibleLayers, setVisibleLayers] = useState(DEFAULT_LAYERS);
  const [listLayer, setListLayer] = useState<Layer>('warnings');
  const [dayOffset, setDayOffset] = useState(0);
  const [isListView, setIsListView] = useState(false);
  const [selection, setSelection] = useState<Selection | null>(null);
  const day = { dayOffset, onChangeDay: setDayOffset };

  // Home passes a point around which to show the hotspots.
  const hotspotCenter = route.params?.hotspotCenter;
  useEffect(() => {
    if (hotspotCenter) {
      setCamera(getViewportAround(hotspotCenter, NEARBY_FIRE_RADIUS_KM));
      setVisibleLayers(['incidents', 'hotspots']);
      setListLayer('hotspots');
    }
  }, [hotspotCenter]);

  function renderList(notice?: ReactElement): ReactElement {
    return (
      <RiskList
        layer={listLayer}
        onChangeLayer={setListLayer}
        day={day}
        notice={notice}
        onSelectArea={area => setSelection({ type: 'area', area })}
      />
    );
  }

  return (
    <Screen
      title={t('maps.title')}
      headerAction={
        hasMap && (
          <IconButton
            icon={isListView ? 'map' : 'format-list-bulleted'}
            accessibilityLabel={t(
              isListView ? 'maps.showMap' : 'maps.showList',
            )}
            onPress={() => setIsListView(!isListView)}
          />
        )
      }
    >
      {isListView ? (
        renderList()
      ) : (
        <RiskMap
          camera={camera}
          visibleLayers={visibleLayers}
          day={day}
          onMoveCamera={setCamera}
          onToggleLayer={layer =>
            setVisibleLayers(toggleLayer(visibleLayers, layer))
          }
          onSelect={setSelection}
          renderFallback={renderList}
        />
      )}
      {selection && (
        <SelectionSheet
          selection={selection}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
