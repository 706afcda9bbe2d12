import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Preview } from './support/preview';

async function openBeachTab(preview: Preview, tab: string): Promise<void> {
  await preview.openBeach('Tamarama Beach');
  await preview.openTab(tab);
}

async function openFromSafety(preview: Preview, button: RegExp): Promise<void> {
  await preview.openTab('Safety');
  await preview.getButton(button).click();
}

interface Screen {
  name: string;
  open(preview: Preview): Promise<unknown>;
  /** Text that shows once the screen has loaded. */
  text: string | RegExp;
}

const SCREENS: Screen[] = [
  {
    name: 'Nearby',
    open: (preview) => preview.openTab('Nearby'),
    text: 'Closest first',
  },
  {
    name: 'Map',
    open: (preview) => preview.openTab('Map'),
    text: /Patrolled|Legend/,
  },
  {
    name: 'Search',
    open: (preview) => preview.openTab('Search'),
    text: 'Popular coasts',
  },
  {
    name: 'Saved',
    open: (preview) => preview.openTab('Saved'),
    text: 'Tap the star',
  },
  {
    name: 'Safety',
    open: (preview) => preview.openTab('Safety'),
    text: 'Rip currents',
  },
  {
    name: 'Overview',
    open: (preview) => openBeachTab(preview, 'Overview'),
    text: 'Facilities',
  },
  {
    name: 'Conditions',
    open: (preview) => openBeachTab(preview, 'Conditions'),
    text: 'Sunrise',
  },
  {
    name: 'Hazards',
    open: (preview) => openBeachTab(preview, 'Hazards'),
    text: 'Rip current',
  },
  {
    name: 'Article',
    open: (preview) => openFromSafety(preview, /^Rip currents/),
    text: 'Sources',
  },
  {
    name: 'Emergency',
    open: (preview) => openFromSafety(preview, /^Emergency/),
    text: /33\.889/,
  },
  {
    name: 'About',
    open: (preview) => openFromSafety(preview, /^About/),
    text: 'GeoNames',
  },
];

for (const colorScheme of ['light', 'dark'] as const) {
  for (const { name, open, text } of SCREENS) {
    test(`${name} has no serious accessibility violation in ${colorScheme}`, async ({
      page,
      preview,
    }) => {
      await page.emulateMedia({ colorScheme });
      await preview.launch();
      await open(preview);
      await expect(preview.getText(text)).toBeVisible();

      const { violations } = await new AxeBuilder({ page })
        .include('#phone')
        .analyze();

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(seriousViolations).toEqual([]);
    });
  }
}
