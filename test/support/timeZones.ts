import { runInThisContext } from 'node:vm';

/** The two ends of the world's range of UTC offsets. */
export const EXTREME_TIME_ZONES = [
  { timeZone: 'Pacific/Pago_Pago', utcOffsetHours: -11 },
  { timeZone: 'Pacific/Kiritimati', utcOffsetHours: 14 },
];

/** Runs the tests of the enclosing `describe` block with the process in another time zone. */
export function runTestsInTimeZone({ timeZone, utcOffsetHours }: (typeof EXTREME_TIME_ZONES)[0]) {
  // Jest gives tests a copy of `process.env`. Node only changes its zone through the original.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;

  beforeEach(() => {
    environment.TZ = timeZone;
    expect(new Date('2017-01-01').getTimezoneOffset()).toBe(-60 * utcOffsetHours);
  });

  afterEach(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
