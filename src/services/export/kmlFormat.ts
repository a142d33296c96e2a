import type { Reading, Waypoint } from '../../types/session';
import { hasPosition } from '../../utils/hasPosition';
import type { ExportFormat } from './exportFormat';
import {
  FEATURE_ATTRIBUTE_NAMES,
  formatUtcTimestamp,
  READING_ATTRIBUTES,
  type AttributeName,
} from './readingAttributes';

// The KML 2.2 schema fixes the order of the child elements in every template below.

const TEXT_ATTRIBUTE_NAMES: AttributeName[] = ['time_utc', 'quality'];

/** XML 1.0 cannot hold most control characters or a lone surrogate, even as a reference. */
const INVALID_XML_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXmlText(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function serializeTimeStamp({ timeMs }: Reading | Waypoint): string {
  return `<TimeStamp><when>${formatUtcTimestamp(timeMs)}</when></TimeStamp>`;
}

/** A placemark without a position has no geometry. */
function serializePoint(item: Reading | Waypoint): string {
  if (!hasPosition(item)) return '';
  return `<Point><coordinates>${item.lon},${item.lat}</coordinates></Point>`;
}

/** The schema makes a GIS import the numbers as numbers. */
function serializeSchema(): string {
  const fields = FEATURE_ATTRIBUTE_NAMES.map((name) => {
    const type = TEXT_ATTRIBUTE_NAMES.includes(name) ? 'string' : 'double';
    return `<SimpleField name="${name}" type="${type}"/>`;
  });
  return `<Schema name="Readings" id="readingSchema">${fields.join('')}</Schema>`;
}

function serializeReading(reading: Reading): string {
  const values = FEATURE_ATTRIBUTE_NAMES.map((name) => {
    const value = READING_ATTRIBUTES[name](reading);
    return value === null ? '' : `<SimpleData name="${name}">${value}</SimpleData>`;
  });
  return (
    `<Placemark>${serializeTimeStamp(reading)}<styleUrl>#readingStyle</styleUrl>` +
    `<ExtendedData><SchemaData schemaUrl="#readingSchema">${values.join('')}</SchemaData>` +
    `</ExtendedData>${serializePoint(reading)}</Placemark>\n`
  );
}

/** The note is the name, because viewers render a description as HTML. */
function serializeWaypoint(waypoint: Waypoint): string {
  const name = `<name>${escapeXmlText(waypoint.note)}</name>`;
  return `<Placemark>${name}${serializeTimeStamp(waypoint)}${serializePoint(waypoint)}</Placemark>\n`;
}

export const KML_FORMAT: ExportFormat = {
  extension: 'kml',
  fileType: { mimeType: 'application/vnd.google-earth.kml+xml', uti: 'com.google.earth.kml' },
  createSerializer: ({ sessionName, waypoints }) => ({
    serializeHeader: () => `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
<name>${escapeXmlText(sessionName)}</name>
<Style id="readingStyle"><IconStyle><scale>0.4</scale></IconStyle></Style>
${serializeSchema()}
<Folder>
<name>Readings</name>
`,
    serializeReadings: (readings) => readings.map(serializeReading).join(''),
    serializeFooter: () => `</Folder>
<Folder>
<name>Markers</name>
${waypoints.map(serializeWaypoint).join('')}</Folder>
</Document>
</kml>
`,
  }),
};
