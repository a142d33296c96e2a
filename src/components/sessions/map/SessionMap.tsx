import { useAtomValue } from 'jotai';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldFormat } from '../../../hooks/useFieldFormat';
import type { MapLayer } from '../../../hooks/useMapLayer';
import type { SessionView } from '../../../hooks/useSessionView';
import { useTheme } from '../../../hooks/useTheme';
import type { MapBounds } from '../../../types/map';
import { getBoundsCenter } from '../../../utils/geo';
import { hasPosition } from '../../../utils/hasPosition';
import { FieldMap } from '../../map/FieldMap';
import { RampLegend } from '../../map/RampLegend';
import { AppText } from '../../ui/AppText';
import { WaypointRow } from '../WaypointRow';
import {
  createCells,
  createDotMarkers,
  createSelectionMarker,
  createWaypointMarkers,
  getDotId,
} from './mapOverlays';
import { CellReadout, ReadingReadout } from './MapReadout';

interface SessionMapProps {
  view: SessionView;
  layer: MapLayer;
  cameraBounds: MapBounds;
  onVisibleBoundsChange: (bounds: MapBounds) => void;
  /** Absolutely positioned views on top of the map. */
  children: ReactNode;
}

function useMapSummary({ values, cells, quantity }: MapLayer): string {
  const { t } = useTranslation('session');
  const formatField = useFieldFormat();
  if (values.length === 0) return t('map.noReadings');
  return t(cells.length > 0 ? 'map.cellSummary' : 'map.dotSummary', {
    count: values.length,
    min: formatField(Math.min(...values), quantity.kind),
    max: formatField(Math.max(...values), quantity.kind),
  });
}

/** The map of one layer, with the values of what was last pressed, and the legend. */
export function SessionMap({ view, layer, ...mapProps }: SessionMapProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const summary = useMapSummary(layer);
  const reading = useAtomValue(view.selectedReadingAtom);
  const [pressedId, setPressedId] = useState<string | null>(null);
  const { quantity, colorScale } = layer;

  const cell = layer.cells.find(({ id }) => id === pressedId);
  const waypoint = view.waypoints.items.find(({ id }) => id === pressedId);
  const selectedPosition = cell ? getBoundsCenter(cell.bounds) : (waypoint ?? reading);
  const markers = [
    ...createDotMarkers(layer),
    ...createWaypointMarkers(view.waypoints.items),
    ...(hasPosition(selectedPosition) ? [createSelectionMarker(selectedPosition)] : []),
  ];

  function selectMarker(markerId: string): void {
    setPressedId(markerId);
    const dot = layer.dots.find((candidate) => getDotId(candidate) === markerId);
    if (dot) view.selectReading(dot.reading);
  }

  return (
    <>
      <FieldMap
        {...mapProps}
        summary={summary}
        markers={markers}
        cells={createCells(layer)}
        onMarkerPress={selectMarker}
        onCellPress={setPressedId}
        style={tw`min-h-56 grow border-b border-t border-border`}
      />
      <View style={tw`gap-2.5 px-4 py-3`}>
        <View style={tw`min-h-12.5 justify-center`}>
          {waypoint && <WaypointRow waypoint={waypoint} waypoints={view.waypoints} />}
          {cell && <CellReadout cell={cell} quantity={quantity} />}
          {!waypoint && !cell && <ReadingReadout reading={reading} quantity={quantity} />}
        </View>
        <View style={tw`min-h-7.5 justify-center`}>
          {colorScale ? (
            <RampLegend {...colorScale} title={t(`map.legend.${quantity.kind}`)} />
          ) : (
            <AppText variant="caption" color="secondary">
              {summary}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}
