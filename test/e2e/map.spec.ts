import { MapDriver } from './support/map';
import { expect, test } from './support/preview';

test('a cluster divides, its pin opens a card, and the card opens the beach', async ({
  page,
  preview,
}) => {
  const map = new MapDriver(page);
  await preview.launch();
  await preview.openTab('Map');

  await map.pressBeach('tamarama-beach');
  await map.pressBeach('tamarama-beach');
  await expect(preview.getBeachRow('Tamarama Beach')).toContainText('Closed');
  await preview.openBeach('Tamarama Beach');

  await expect(
    preview.getText('Beach closed. Do not enter the water.'),
  ).toBeVisible();
});

test('recentre returns from an empty view, with no request to another host', async ({
  page,
  preview,
}) => {
  const hostnames = new Set<string>();
  page.on('request', (request) => {
    if (request.url().startsWith('http')) {
      hostnames.add(new URL(request.url()).hostname);
    }
  });
  const map = new MapDriver(page);
  await preview.launch();
  await preview.openTab('Map');
  await map.dragBy(-280);
  await expect(preview.getText('No beaches here')).toBeVisible();

  await preview.getButton('Recentre on my location').click();

  await expect(preview.getButton(/^\d+ beaches\. List$/)).toBeVisible();
  expect([...hostnames]).toEqual([new URL(page.url()).hostname]);
});

test('regression case 13: the country view is partial and pans across 180°', async ({
  page,
  preview,
}) => {
  const map = new MapDriver(page);
  await preview.launch({ query: 'location=denied' });
  await preview.openTab('Map');
  await expect(preview.getText(/^Showing 200 of \d+$/)).toBeVisible();

  await map.dragBy(-280);

  expect(map.bounds?.east).toBeGreaterThan(180);
  expect(map.beachIds).toContain('emily-bay');
  expect(map.beachIds).not.toContain('cottesloe-beach');
});
