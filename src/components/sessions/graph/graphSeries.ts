import type { FieldComponent } from '../../../hooks/useSessionView';
import { getQuantityValue, type Quantity } from '../../../services/analysis/anomaly';
import type { Reading } from '../../../types/session';
import type { Tone } from '../../../types/theme';

/** One panel of the graph. Values are in nT. */
export interface GraphSeries {
  name: FieldComponent | 'anomaly';
  tone: Tone;
  getValue: (reading: Reading) => number | null;
  /** The dashed line. Only the main panel, which is taller, has one. */
  getReferenceValue?: (reading: Reading) => number | null;
}

export const COMPONENT_SERIES: Record<FieldComponent, GraphSeries> = {
  f: {
    name: 'f',
    tone: 'primary',
    getValue: (reading) => reading.f,
    getReferenceValue: (reading) => reading.modelF,
  },
  z: { name: 'z', tone: 'seriesZ', getValue: (reading) => reading.z },
  h: { name: 'h', tone: 'seriesH', getValue: (reading) => reading.h },
};

export const FIELD_COMPONENTS: FieldComponent[] = ['f', 'z', 'h'];

/** The anomaly replaces F. */
export function listVisibleSeries(
  visibleComponents: Record<FieldComponent, boolean>,
  quantity: Quantity,
): GraphSeries[] {
  const seriesList = FIELD_COMPONENTS.filter((component) => visibleComponents[component]).map(
    (component) => COMPONENT_SERIES[component],
  );
  if (quantity.kind === 'f') return seriesList;
  const anomalySeries: GraphSeries = {
    name: 'anomaly',
    tone: 'primary',
    getValue: (reading) => getQuantityValue(reading, quantity),
    getReferenceValue: () => 0,
  };
  return [anomalySeries, ...seriesList.filter((series) => series.name !== 'f')];
}

export function listValues(readings: Reading[], getValue: GraphSeries['getValue']): number[] {
  return readings.flatMap((reading) => getValue(reading) ?? []);
}
