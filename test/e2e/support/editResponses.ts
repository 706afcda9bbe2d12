import type { Page } from '@playwright/test';

export const LONG_BEACH_NAME =
  'Ninety Mile Beach at Woodside Surf Life Saving Club';

/** Applies `edit` to the real server's JSON replies for `urlPattern`. */
export async function editResponses<Body>(
  page: Page,
  urlPattern: string | RegExp,
  edit: (body: Body) => void,
): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const json: Body = await response.json();
    edit(json);
    await route.fulfill({ response, json });
  });
}
