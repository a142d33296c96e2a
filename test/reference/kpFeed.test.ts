import { execFileSync } from 'node:child_process';

import { parseKpFeed } from '../../server/src/kp/parseKpFeed';
import { readReferenceFile } from './referenceData';

const CURRENT_PAYLOAD_PATH = 'kp/noaa-planetary-k-index.objects-2026-11-03.json';
const RETIRED_PAYLOAD_PATH = 'kp/noaa-planetary-k-index.arrays-2026-02-09.json';

/** A test cannot change the time zone of the Jest process, so the parser runs in another one. */
function parseInTimeZone(payloadText: string, timeZone: string) {
  const script = `
    const { parseKpFeed } = require(process.argv[1]);
    console.log(JSON.stringify(parseKpFeed(JSON.parse(process.argv[2]))));
  `;
  const parserPath = require.resolve('../../server/src/kp/parseKpFeed');
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script, parserPath, payloadText],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

it.each(['UTC', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  "reads the newest row of NOAA's current format in %s",
  (timeZone) => {
    expect(parseInTimeZone(readReferenceFile(CURRENT_PAYLOAD_PATH), timeZone)).toEqual({
      kp: 1,
      issuedAt: '2026-11-03T15:00:00Z',
    });
  },
);

it("refuses NOAA's retired format", () => {
  const payload = JSON.parse(readReferenceFile(RETIRED_PAYLOAD_PATH));

  expect(() => parseKpFeed(payload)).toThrow('expected object');
});
