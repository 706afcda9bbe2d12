import { buildReport, buildZonedBeach, NOW_MS } from '../../test/builders';
import { buildShareText } from './shareText';

test("the text has the name, today's patrol hours and a map link", () => {
  expect(buildShareText(buildZonedBeach(), NOW_MS).split('\n')).toEqual([
    'Bondi Beach, Bondi, NSW',
    'Today (Sat 16 Jan): Lifeguards 9 am – 5 pm',
    'https://www.openstreetmap.org/?mlat=-33.8915&mlon=151.2767#map=16/-33.8915/151.2767',
  ]);
});

test('a closure comes before the patrol hours', () => {
  const beach = buildZonedBeach({
    activeReports: [buildReport({ type: 'closure' })],
  });

  expect(buildShareText(beach, NOW_MS).split('\n')[1]).toBe(
    'Beach closed. Do not enter the water.',
  );
});
