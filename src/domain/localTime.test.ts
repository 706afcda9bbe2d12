import { assert, constantFrom, integer, property } from 'fast-check';
import { buildZone, TIMEZONES } from '../../test/builders';
import { HOUR_MS } from './durations';
import { getLocalDate, getStartOfDayMs, toWallClock } from './localTime';

const instants = integer({
  min: Date.parse('2027-04-01T00:00Z'),
  max: Date.parse('2027-04-07T00:00Z'),
});
const timezones = constantFrom(...Object.keys(TIMEZONES));

test('the day on which daylight saving ends lasts 25 hours', () => {
  const zone = buildZone();

  expect(
    getStartOfDayMs(zone, '2027-04-05') - getStartOfDayMs(zone, '2027-04-04'),
  ).toBe(25 * HOUR_MS);
});

test('the wall clock agrees with the IANA database around a daylight-saving change', () => {
  assert(
    property(timezones, instants, (timeZone, instantMs) => {
      const expected = new Date(instantMs).toLocaleString('sv-SE', {
        timeZone,
      });
      expect(
        toWallClock(buildZone(timeZone), instantMs).format(
          'YYYY-MM-DD HH:mm:ss',
        ),
      ).toBe(expected);
    }),
    { seed: 1 },
  );
});

test("every instant's local day starts at local midnight", () => {
  assert(
    property(timezones, instants, (timezone, instantMs) => {
      const zone = buildZone(timezone);
      const date = getLocalDate(zone, instantMs);
      expect(
        toWallClock(zone, getStartOfDayMs(zone, date)).format(
          'YYYY-MM-DD HH:mm',
        ),
      ).toBe(`${date} 00:00`);
    }),
    { seed: 1 },
  );
});
