import { check as parseGeoJson } from '@placemarkio/check-geojson';
import { kml as convertKml } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parseCsv } from 'papaparse';

import { createServices } from '../../../src/services/createServices';
import { createFileName } from '../../../src/services/export/createFileName';
import type { ExportFormatName } from '../../../src/services/export/exportFormat';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import {
  createTestReading,
  createTestReadings,
  createTestWaypoint,
  NO_POSITION,
  seedSession,
} from '../../support/sessionFixtures';

const MARKUP_TEXT = `<b>Pipe</b> & "valve" 'A' ]]> \\ 🧲`;

async function exportText(
  format: ExportFormatName,
  session: Parameters<typeof seedSession>[1],
  locale = 'en-US',
) {
  const platform = createFakePlatform();
  platform.device.locale = locale;
  const services = createServices(platform);
  const { id } = await seedSession(services, session);
  await services.exporter.exportSession(id, format, {
    signal: new AbortController().signal,
    onProgress() {},
  });
  return platform.fileExporter.sharedFiles[0].text;
}

function parseXml(text: string) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');
}

describe('CSV', () => {
  const parseRows = (text: string) => parseCsv<string[]>(text, { skipEmptyLines: true }).data;

  test('has 11 columns, dot decimals and quoting in a German locale', async () => {
    const readings = [createTestReading({ f: 52_640 })];

    expect(await exportText('csv', { name: 'a,"b"', readings }, 'de-DE')).toBe(
      'session,time_utc,lat,lon,alt_m,z_nt,h_nt,f_nt,model_f_nt,diff_pct,quality\r\n' +
        '"a,""b""",2027-01-10T09:00:00.000Z,40.015,-105.2705,1655.2,48000,20000,52640,52000,1.23,good\r\n',
    );
  });

  test('has empty cells for missing values', async () => {
    const readings = [createTestReading({ ...NO_POSITION, modelF: null, quality: 'poor' })];

    expect(await exportText('csv', { readings })).toContain('Z,,,,48000,20000,52000,,,poor\r\n');
  });

  test.each(['=SUM(A1)', '+1', '-1', '@home', '=1\n+2'])(
    'keeps the name %j text in a spreadsheet',
    async (name) => {
      const [, [sessionCell]] = parseRows(await exportText('csv', { name }));

      expect(sessionCell).toBe(`'${name}`);
    },
  );

  test('has one row for each reading across chunks', async () => {
    const readings = createTestReadings(2345);

    const rows = parseRows(await exportText('csv', { readings })).slice(1);

    expect(rows.map(([, time]) => Date.parse(time))).toEqual(readings.map(({ timeMs }) => timeMs));
  });
});

describe.each([
  {
    format: 'geojson' as const,
    noteProperty: 'note',
    parseFeatures: (text: string) => (parseGeoJson(text) as { features: unknown[] }).features,
  },
  {
    format: 'kml' as const,
    noteProperty: 'name',
    parseFeatures: (text: string) => convertKml(parseXml(text)).features,
  },
])('$format, read by an independent parser,', ({ format, noteProperty, parseFeatures }) => {
  const exportFeatures = async (session: Parameters<typeof seedSession>[1]) =>
    parseFeatures(await exportText(format, session));

  test('has each reading as a point with numeric attributes', async () => {
    const features = await exportFeatures({ readings: [createTestReading({ f: 51_480 })] });

    expect(features).toMatchObject([
      {
        geometry: { type: 'Point', coordinates: [-105.2705, 40.015] },
        properties: {
          time_utc: '2027-01-10T09:00:00.000Z',
          alt_m: 1655.2,
          horiz_acc_m: 4,
          z_nt: 48_000,
          h_nt: 20_000,
          f_nt: 51_480,
          model_f_nt: 52_000,
          f_minus_model_nt: -520,
          diff_pct: 1,
          quality: 'good',
        },
      },
    ]);
  });

  test('has every reading and marker across chunks', async () => {
    const session = { readings: createTestReadings(1002), waypoints: [createTestWaypoint()] };

    expect(await exportFeatures(session)).toHaveLength(1003);
  });

  test('keeps a reading without a position, with no geometry', async () => {
    const features = await exportFeatures({ readings: [createTestReading(NO_POSITION)] });

    expect(features).toMatchObject([{ geometry: null, properties: { f_nt: 52_000 } }]);
  });

  test('keeps markup and quotes in a note as text', async () => {
    const waypoints = [createTestWaypoint({ note: MARKUP_TEXT })];

    expect(await exportFeatures({ name: MARKUP_TEXT, readings: [], waypoints })).toMatchObject([
      {
        geometry: { type: 'Point', coordinates: [-105.2705, 40.015] },
        properties: { [noteProperty]: MARKUP_TEXT },
      },
    ]);
  });

  test('is valid for a session without readings', async () => {
    expect(await exportFeatures({ readings: [] })).toEqual([]);
  });
});

test('KML omits the characters that XML cannot hold', async () => {
  const text = await exportText('kml', { name: 'a\u0000b\u001Bc\uD83Dd\uFFFF' });

  expect(parseXml(text).getElementsByTagName('name')[0].textContent).toBe('abcd');
});

test.each([
  ['North pasture grid', 'North-pasture-grid.csv'],
  ['../../a/b\\c', 'a-b-c.csv'],
  ['50% #2: "why?"', '50-2-why.csv'],
  ['Größe 磁場', 'Größe-磁場.csv'],
  ['🧲', 'isogon.csv'],
  ['磁'.repeat(100), `${'磁'.repeat(60)}.csv`],
])('the file name for %j is %s', (sessionName, expectedFileName) => {
  expect(createFileName(sessionName, 'csv')).toBe(expectedFileName);
});
