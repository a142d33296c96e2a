import type { Reading, Waypoint } from '../../types/session';
import { hasPosition } from '../../utils/hasPosition';
import type { ExportFormat } from './exportFormat';
import {
  FEATURE_ATTRIBUTE_NAMES,
  formatUtcTimestamp,
  READING_ATTRIBUTES,
  type AttributeValue,
} from './readingAttributes';

/** RFC 7946 gives a feature without a position a null geometry. */
function serializeFeature(
  item: Reading | Waypoint,
  properties: Record<string, AttributeValue>,
): string {
  const geometry = hasPosition(item) ? { type: 'Point', coordinates: [item.lon, item.lat] } : null;
  return JSON.stringify({ type: 'Feature', geometry, properties });
}

function serializeReading(reading: Reading): string {
  const properties: Record<string, AttributeValue> = { kind: 'reading' };
  for (const name of FEATURE_ATTRIBUTE_NAMES) properties[name] = READING_ATTRIBUTES[name](reading);
  return serializeFeature(reading, properties);
}

function serializeWaypoint(waypoint: Waypoint): string {
  return serializeFeature(waypoint, {
    kind: 'marker',
    time_utc: formatUtcTimestamp(waypoint.timeMs),
    note: waypoint.note,
  });
}

export const GEOJSON_FORMAT: ExportFormat = {
  extension: 'geojson',
  fileType: { mimeType: 'application/geo+json', uti: 'public.json' },
  createSerializer({ sessionName, waypoints }) {
    let featureCount = 0;
    const joinFeatures = (features: string[]): string =>
      features.map((feature) => (featureCount++ === 0 ? '\n' : ',\n') + feature).join('');

    return {
      serializeHeader: () =>
        `{"type":"FeatureCollection","name":${JSON.stringify(sessionName)},"features":[`,
      serializeReadings: (readings) => joinFeatures(readings.map(serializeReading)),
      serializeFooter: () => `${joinFeatures(waypoints.map(serializeWaypoint))}\n]}\n`,
    };
  },
};
