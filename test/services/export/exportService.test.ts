import { clearStoredData } from '../../../src/services/clearStoredData';
import type { ExportFormatName } from '../../../src/services/export/exportFormat';
import type { ExportOptions } from '../../../src/services/export/exportService';
import { createTestReadings, seedSession } from '../../support/sessionFixtures';
import { launchServices } from '../../support/storageFaults';

async function prepareExport() {
  const services = launchServices();
  await seedSession(services, { id: 'walk', name: 'Walk', readings: createTestReadings(4000) });
  const exportSession = (options: Partial<ExportOptions> = {}, format: ExportFormatName = 'csv') =>
    services.exporter.exportSession('walk', format, {
      signal: new AbortController().signal,
      onProgress() {},
      ...options,
    });
  return { services, exportSession, fileExporter: services.platform.fileExporter };
}

test.each([
  ['csv', 'Walk.csv', 'text/csv'],
  ['geojson', 'Walk.geojson', 'application/geo+json'],
  ['kml', 'Walk.kml', 'application/vnd.google-earth.kml+xml'],
] as const)('%s is shared as %s', async (format, fileName, mimeType) => {
  const { exportSession, fileExporter } = await prepareExport();

  await exportSession({}, format);

  expect(fileExporter.sharedFiles).toMatchObject([{ fileName, mimeType }]);
});

test('progress is reported for each chunk', async () => {
  const { exportSession } = await prepareExport();
  const fractions = new Set<number>();

  await exportSession({ onProgress: (fraction) => fractions.add(fraction) });

  expect([...fractions]).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a shared file stays until the next export', async () => {
  const { exportSession, fileExporter } = await prepareExport();

  await exportSession({}, 'csv');
  expect([...fileExporter.files.keys()]).toEqual(['Walk.csv']);

  await exportSession({}, 'kml');
  expect([...fileExporter.files.keys()]).toEqual(['Walk.kml']);
});

test('a second export is refused while the first one writes', async () => {
  const { exportSession } = await prepareExport();

  const results = await Promise.all([exportSession(), exportSession()]);

  expect(results.map(({ status }) => status)).toEqual(['shared', 'busy']);
});

test('an export is refused while a share sheet is open', async () => {
  const { services, exportSession, fileExporter } = await prepareExport();
  const unansweredFile = { append() {}, share: () => new Promise<void>(() => {}) };
  jest.spyOn(fileExporter, 'createFile').mockReturnValueOnce(unansweredFile);
  void services.exporter.exportTable('table', ['a'], [[1]]);

  expect(await exportSession()).toMatchObject({ status: 'busy' });
});

test.each(['abort', 'delete', 'clear'] as const)(
  '%s during an export cancels it and leaves no file',
  async (action) => {
    const { services, exportSession, fileExporter } = await prepareExport();
    const controller = new AbortController();
    const actions = {
      abort: () => controller.abort(),
      delete: () => services.sessions.deleteSession('walk'),
      clear: () => clearStoredData(services),
    };

    const result = await exportSession({
      signal: controller.signal,
      onProgress: () => void actions[action](),
    });

    expect(result.status).toBe('cancelled');
    expect(fileExporter.sharedFiles).toEqual([]);
    expect(fileExporter.files.size).toBe(0);
  },
);

test('a full disk rejects and leaves no partial file', async () => {
  const { exportSession, fileExporter } = await prepareExport();

  const result = exportSession({ onProgress: () => (fileExporter.isDiskFull = true) });

  await expect(result).rejects.toThrow('ENOSPC');
  expect(fileExporter.files.size).toBe(0);
});

test('an export succeeds after a failed one', async () => {
  const { exportSession, fileExporter } = await prepareExport();
  fileExporter.isDiskFull = true;
  await expect(exportSession()).rejects.toThrow('ENOSPC');
  fileExporter.isDiskFull = false;

  expect(await exportSession()).toMatchObject({ status: 'shared' });
});

test('the readings around a corrupt chunk are exported, and the loss is counted', async () => {
  const { services, exportSession, fileExporter } = await prepareExport();
  await services.platform.keyValueStore.setItem('session-content/walk/chunk/0', '{');

  const result = await exportSession({}, 'geojson');

  expect(result).toEqual({ status: 'shared', unreadableReadingCount: 1000 });
  expect(JSON.parse(fileExporter.sharedFiles[0].text).features).toHaveLength(3000);
});

test('exportTable shares its rows as CSV', async () => {
  const { services, fileExporter } = await prepareExport();

  await services.exporter.exportTable('table', ['name', 'value', 'note'], [['D', -8.5, null]]);

  expect(fileExporter.sharedFiles).toMatchObject([
    { fileName: 'table.csv', text: 'name,value,note\r\nD,-8.5,\r\n' },
  ]);
});
