import { expect, type Preview } from './preview';

/** Switches the fake forecast provider, which also empties the server's cache. */
export async function chooseProviderMode(preview: Preview, mode: string) {
  await preview.page.evaluate(`flagside.setProviderMode('${mode}')`);
}

export async function openConditions(
  preview: Preview,
  {
    hour = 10,
    position = 'Bondi',
    beach = 'Bondi Beach',
    providerMode = 'ok',
  } = {},
) {
  await preview.launch({ hour, query: `position=${position}` });
  await chooseProviderMode(preview, providerMode);
  await preview.openBeach(beach);
  await preview.openTab('Conditions');
  await expect(preview.getText('Take care today')).toBeVisible();
}
