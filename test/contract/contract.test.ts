import {
  crowdResponseSchema,
  kpResponseSchema,
  MAX_CROWD_POINT_COUNT,
  MAX_ID_LENGTH,
  MAX_SHARE_READING_COUNT,
  shareRequestSchema,
  shareResponseSchema,
} from '@isogon/contract';

import { createReading, createShareRequest } from '../server/support/requests';

function findInvalidPaths(request: unknown) {
  return shareRequestSchema.safeParse(request).error?.issues.map((issue) => issue.path.join('.'));
}

describe('a share request', () => {
  it.each([
    ['id', 'x'.repeat(MAX_ID_LENGTH + 1)],
    ['id', 'a\0b'],
    ['id', 'a\uD800b'],
    ['id', '\uDC00'],
    ['t', '0000-01-01T00:00:00Z'],
    ['t', '2020-02-30T00:00:00Z'],
    ['t', '2020-01-01T00:00:00'],
    ['lat', 90.1],
    ['lon', -180.1],
    ['altM', Infinity],
    ['horizAccM', -1],
    ['z', -1e10],
    ['f', -1],
    ['f', '52000'],
    ['f', null],
    ['modelF', undefined],
    ['quality', 'excellent'],
  ])('is refused with %s %j', (field, value) => {
    expect(findInvalidPaths(createShareRequest([{ [field]: value }]))).toEqual([
      `readings.0.${field}`,
    ]);
  });

  it('is refused with a contributor ID that is not a UUID', () => {
    expect(findInvalidPaths({ ...createShareRequest(), contributorId: 'anna' })).toEqual([
      'contributorId',
    ]);
  });

  it('is accepted with a contributor ID of any UUID version and case', () => {
    const contributorId = 'AAAAAAAA-1111-1111-1111-111111111111';

    expect(findInvalidPaths({ ...createShareRequest(), contributorId })).toBeUndefined();
  });

  it('is refused for its length before any reading is validated', () => {
    const readings = new Array(MAX_SHARE_READING_COUNT + 1).fill({});

    expect(findInvalidPaths({ ...createShareRequest(), readings })).toEqual(['readings']);
  });

  it('is refused at its first invalid reading', () => {
    const request = createShareRequest([{}, { f: -1 }, { h: -1 }]);

    expect(findInvalidPaths(request)).toEqual(['readings.1.f']);
  });

  it('loses the fields that the contract does not list', () => {
    const readings = [{ ...createReading(), note: 'Home' }];

    expect(shareRequestSchema.parse({ ...createShareRequest(), name: 'Garden', readings })).toEqual(
      createShareRequest(),
    );
  });
});

describe('a response', () => {
  const point = {
    lat: 40.01,
    lon: -105.27,
    t: '2017-01-01T12:00:00Z',
    f: 52110,
    z: 47800,
    h: 20900,
  };

  it.each([
    ['share', shareResponseSchema, { accepted: 0 }],
    ['crowd', crowdResponseSchema, [point]],
    ['Kp', kpResponseSchema, { kp: 0, issuedAt: '2017-01-01T09:00:00Z' }],
  ])('of the %s route is accepted in the specified shape', (_route, schema, body) => {
    expect(schema.parse(body)).toEqual(body);
  });

  it.each([
    ['a negative count', shareResponseSchema, { accepted: -1 }],
    ['a point off the globe', crowdResponseSchema, [{ ...point, lat: 91 }]],
    ['too many points', crowdResponseSchema, new Array(MAX_CROWD_POINT_COUNT + 1).fill(point)],
    ['a Kp above 9', kpResponseSchema, { kp: 10, issuedAt: '2017-01-01T09:00:00Z' }],
    ['a time with no zone', kpResponseSchema, { kp: 3, issuedAt: '2017-01-01T09:00:00' }],
  ])('is refused with %s', (_description, schema, body) => {
    expect(schema.safeParse(body).success).toBe(false);
  });
});
