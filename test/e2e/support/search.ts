import dayjs from 'dayjs';
import type { Preview } from './preview';

export const KEYBOARD_HEIGHT = 260;

export async function searchFor(preview: Preview, text: string): Promise<void> {
  await preview.page.getByRole('textbox').fill(text);
}

/** Turns Future patrol on, for the date that is `dayCount` days ahead. */
export async function chooseFutureDate(
  preview: Preview,
  dayCount: number,
): Promise<void> {
  await preview.page.getByRole('switch', { name: 'Future patrol' }).click();
  await preview.getButton(/^Date/).click();
  await preview.page
    .getByLabel('Picked date')
    .fill(dayjs().add(dayCount, 'day').format('YYYY-MM-DD'));
  await preview.getButton('Done').click();
}
