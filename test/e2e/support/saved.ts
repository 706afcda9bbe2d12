import { liftClosure, publishClosure } from '../../../dev/devPublisher';
import { fetchClockOffsetMs } from '../../../dev/devServer';
import { FAKE_PUSH_ID } from '../../../dev/fakes/FakePushService';
import { test as previewTest, expect, type Preview } from './preview';

function getApiUrl(): string {
  return String(process.env.API_URL);
}

/** Drives Saved and the publishing API, and undoes its changes to the server. */
export class SavedDriver {
  private readonly followUrls = new Set<string>();
  private reportIds: string[] = [];

  constructor(private readonly preview: Preview) {
    preview.page.on('request', (request) => {
      if (request.url().includes('/follows/')) {
        this.followUrls.add(request.url());
      }
    });
  }

  /** Stars the beach called `name` from a list, and returns to that list. */
  async saveBeach(name: string): Promise<void> {
    await this.preview.openBeach(name);
    await this.preview.getButton('Save').click();
    await expect(this.preview.getButton('Remove from Saved')).toBeVisible();
    await this.preview.getButton('Back').click();
  }

  /** Makes the first follow from a list, and returns to that list. */
  async followFirstBeach(name: string): Promise<void> {
    await this.preview.openBeach(name);
    const response = this.waitForFollowResponse('PUT');
    await this.preview.getButton('Follow').click();
    await this.preview.getButton('Got it').click();
    await response;
    await this.preview.getButton('Back').click();
  }

  waitForFollowResponse(method: 'PUT' | 'DELETE') {
    return this.preview.page.waitForResponse(
      (response) =>
        response.url().includes('/follows/') &&
        response.request().method() === method,
    );
  }

  /** Drags a row `distance` to the left, and keeps the button down. */
  async dragRow(name: string, distance: number): Promise<void> {
    const { mouse } = this.preview.page;
    await this.preview.getBeachRow(name).hover({ position: { x: 250, y: 40 } });
    const box = await this.getRowBox(name);
    const [x, y] = [box.x + 250 - distance, box.y + 40];
    await mouse.down();
    await mouse.move(x, y, { steps: 12 });
    // A pause ends the drag with no velocity, as a slow finger does.
    await this.preview.page.waitForTimeout(200);
    await mouse.move(x, y + 1);
  }

  /** Swipes a row far to the left with a finger. */
  async swipeRow(name: string): Promise<void> {
    const { page } = this.preview;
    const box = await this.getRowBox(name);
    const session = await page.context().newCDPSession(page);
    for (let offset = 250; offset >= 50; offset -= 20) {
      await session.send('Input.dispatchTouchEvent', {
        type: offset === 250 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + offset, y: box.y + 40 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  async closeBeach(beachId: string): Promise<void> {
    const nowMs = Date.now() + (await fetchClockOffsetMs(getApiUrl()));
    this.reportIds.push(await publishClosure(getApiUrl(), beachId, nowMs));
  }

  async liftClosures(): Promise<void> {
    await Promise.all(this.reportIds.map((id) => liftClosure(getApiUrl(), id)));
    this.reportIds = [];
  }

  /** Every preview has the same push ID, so a follow would outlive its test. */
  async removeFollows(): Promise<void> {
    for (const url of this.followUrls) {
      await fetch(url, {
        method: 'DELETE',
        headers: { 'X-Push-Id': FAKE_PUSH_ID },
      });
    }
  }

  private async getRowBox(name: string) {
    const box = await this.preview.getBeachRow(name).boundingBox();
    if (box === null) {
      throw new Error(`The row with name=${name} is not visible`);
    }
    return box;
  }
}

export const test = previewTest.extend<{ saved: SavedDriver }>({
  saved: async ({ preview }, runTest) => {
    const saved = new SavedDriver(preview);
    await runTest(saved);
    await saved.liftClosures();
    await saved.removeFollows();
  },
});

export { expect };
