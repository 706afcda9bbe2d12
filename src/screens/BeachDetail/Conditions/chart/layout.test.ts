import fc from 'fast-check';
import { buildZone, NOW_MS } from '../../../../../test/builders';
import { getDay } from '../../../../domain/conditions/day';
import { HOUR_MS } from '../../../../domain/durations';
import {
  areOverlapping,
  buildInterruptedLinePath,
  placeAnnotations,
} from './annotations';
import { createFrame } from './frame';
import { buildCurvePaths } from './paths';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

/** Sydney's zone, with the start of daylight saving as well as its end. */
const ZONE = {
  ...buildZone(),
  periods: [
    ...buildZone().periods,
    {
      startsAt: '2027-10-02T16:00:00Z',
      offsetMinutes: 660,
      abbreviation: 'AEDT',
    },
  ],
};

function buildFrame(date = '2027-01-16', width = 326, fontScale = 1) {
  return createFrame(getDay(ZONE, date, NOW_MS), null, width, fontScale);
}

const frames = fc
  .tuple(
    fc.constantFrom('2027-01-16', '2027-04-04', '2027-10-03'),
    fc.integer({ min: 256, max: 576 }),
    fc.constantFrom(0.8, 1, 1.15, 1.3, 1.5, 2),
  )
  .map((parameters) => buildFrame(...parameters));

test.each([
  ['2027-01-16', 24, 12],
  ['2027-04-04', 25, 13],
  ['2027-10-03', 23, 11],
])('%s spans %d hours, with noon after %d', (date, hourCount, noonHours) => {
  const { ticks, getX } = buildFrame(date, 15 * hourCount);
  const noon = ticks.find(({ label }) => label === 'Noon');

  expect(getX(noon.timeMs)).toBeCloseTo(15 * noonHours);
  expect(ticks.map(({ label }) => label).join()).toBe(
    '3 am,6 am,9 am,Noon,3 pm,6 pm,9 pm',
  );
});

test("a finger beyond an edge reads that edge's time", () => {
  const { day, getTimeMs } = buildFrame();

  expect([getTimeMs(-40), getTimeMs(900)]).toEqual([day.startMs, day.endMs]);
});

test('every tick keeps a five-character label at any width and text size', () => {
  fc.assert(
    fc.property(frames, (frame) => {
      const annotations = frame.ticks.map(({ timeMs }) => ({
        x: frame.getX(timeMs),
        top: 0,
        title: '2.8 m',
      }));

      expect(placeAnnotations(annotations, frame)).toHaveLength(
        frame.ticks.length,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('placed annotations stay inside the frame and never overlap', () => {
  const annotation = fc.record({
    x: fc.integer({ min: -20, max: 600 }),
    top: fc.integer({ min: 0, max: 60 }),
    title: fc.constantFrom('9', '11:48 am', 'Cross-shore'),
  });
  fc.assert(
    fc.property(frames, fc.array(annotation), (frame, annotations) => {
      const boxes = placeAnnotations(annotations, frame);

      for (const box of boxes) {
        expect(box.left).toBeGreaterThanOrEqual(0);
        expect(box.left + box.width).toBeLessThanOrEqual(frame.width);
        expect(boxes.filter((other) => areOverlapping(box, other))).toEqual([
          box,
        ]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a vertical line skips the labels that it would cross', () => {
  const boxes = [
    { left: 40, top: 10, width: 20, height: 14 },
    { left: 90, top: 50, width: 20, height: 14 },
  ];

  expect(buildInterruptedLinePath(50, 100, boxes)).toBe(
    'M50 0 V10 M50 24 V100',
  );
});

test('a vertical line skips a label that ends in a wide percent sign', () => {
  const boxes = placeAnnotations(
    [{ x: 100, top: 10, title: '36%' }],
    buildFrame(),
  );

  expect(buildInterruptedLinePath(115, 100, boxes)).toContain('V10 M115 24');
});

test('regression case 6: heights of 1.2, null and 1.4 are two points with a gap', () => {
  const frame = buildFrame('2027-01-16', 240);
  const samples = [
    { timeMs: frame.day.startMs, value: 1.2 },
    { timeMs: frame.day.startMs + 2 * HOUR_MS, value: 1.4 },
  ];
  const shape = {
    samples,
    stepMs: HOUR_MS,
    getY: (value) => value,
    bottomY: 0,
  };

  expect(buildCurvePaths(shape, frame).line).toBe('M0 1.2 h0 M20 1.4 h0');
});
