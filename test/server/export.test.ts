import { execFile } from 'node:child_process';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import Papa from 'papaparse';

import { SERVER_DIRECTORY } from '../../dev/backend/serverProcess';
import { streamReadingsCsv } from '../../server/src/export/streamReadingsCsv';
import { storeReadings } from '../../server/src/share/storeReadings';
import { CONTRIBUTOR_ID, createRequestOfSize, createShareRequest } from './support/requests';
import { setUpBackend } from './support/setUpBackend';

const MARCH = { from: '2020-03-01', to: '2020-03-31' };

const backend = setUpBackend();

function parseCsv(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

async function exportMarch() {
  return parseCsv(await text(Readable.from(streamReadingsCsv(backend.database, MARCH))));
}

function runExportCommand(commandArguments: string[]) {
  return promisify(execFile)('npm', ['run', '--silent', 'export', '--', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...backend.environment, TZ: 'Pacific/Kiritimati' },
  });
}

describe('the file', () => {
  it('includes both UTC days of the range in full, and no other', async () => {
    const times = [
      '2020-02-29T23:59:59.999Z',
      '2020-03-01T00:00:00.000Z',
      '2020-03-31T23:59:59.999Z',
      '2020-04-01T00:00:00.000Z',
    ];
    await storeReadings(backend.database, createShareRequest(times.map((t) => ({ t }))));

    expect((await exportMarch()).map((row) => row.time_utc)).toEqual(times.slice(1, 3));
  });

  it('includes readings that the crowd map leaves out, with empty cells for null', async () => {
    await storeReadings(backend.database, createShareRequest([{ lat: null, quality: 'poor' }]));

    expect(await exportMarch()).toMatchObject([{ lat: '', quality: 'poor' }]);
  });

  it('holds every row of a result that takes several cursor reads', async () => {
    await storeReadings(backend.database, createRequestOfSize(4_500));

    expect(await exportMarch()).toHaveLength(4_500);
  });

  it('quotes commas, quotes and line breaks in an ID', async () => {
    await storeReadings(backend.database, createShareRequest([{ id: 'a,"b"\nc' }]));

    expect(await exportMarch()).toMatchObject([{ reading_id: 'a,"b"\nc' }]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nx'])(
    'keeps the ID %j as text in a spreadsheet',
    async (id) => {
      await storeReadings(backend.database, { ...createShareRequest([{ id }]), sessionId: id });

      expect(await exportMarch()).toMatchObject([{ session_id: `'${id}`, reading_id: `'${id}` }]);
    },
  );
});

describe('the command', () => {
  it('writes each value under its header to stdout', async () => {
    await storeReadings(backend.database, createShareRequest([{ bx: 19_999, bz: 47_999 }]));

    const { stdout } = await runExportCommand(['--from', '2020-03-04', '--to', '2020-03-04']);

    const [{ received_at }] = await backend.selectReadings();
    expect(parseCsv(stdout)).toEqual([
      {
        contributor_id: CONTRIBUTOR_ID,
        session_id: 'session-1',
        reading_id: 'reading-0',
        time_utc: '2020-03-04T12:34:56.789Z',
        received_utc: received_at.toISOString(),
        lat: '40.012345',
        lon: '-105.271234',
        alt_m: '1655.2',
        horiz_acc_m: '4.5',
        bx_nt: '19999',
        by_nt: '0',
        bz_nt: '47999',
        z_nt: '48000',
        h_nt: '20000',
        f_nt: '52000',
        model_f_nt: '52252',
        diff_pct: '0.48',
        quality: 'good',
      },
    ]);
  });

  it.each([
    [['--from', '2020-03-01', '--to', '2020-02-30'], '--to: Must be a date'],
    [['--from', '2020-03-02', '--to', '2020-03-01'], '--from: Must not be after --to'],
  ])('refuses %j with the cause and no output', async (commandArguments, message) => {
    await expect(runExportCommand(commandArguments)).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
