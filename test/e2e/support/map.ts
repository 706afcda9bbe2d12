import { expect, type Page } from '@playwright/test';
import { projectLatitude, type Bounds } from '../../../src/domain/mapCamera';
import type { Position } from '../../../src/domain/position';

/** Drives the preview's map, whose pins are pixels and not elements. */
export class MapDriver {
  /** The bounds and beaches of the latest response. */
  bounds: Bounds | null = null;
  private beaches: (Position & { id: string })[] = [];

  constructor(private readonly page: Page) {
    page.on('response', async (response) => {
      const url = new URL(response.url());
      if (url.pathname === '/beaches/in-bounds' && response.ok()) {
        const { beaches } = await response
          .json()
          .catch(() => ({ beaches: [] }));
        this.beaches = beaches;
        const [south, west, north, east] = [
          'south',
          'west',
          'north',
          'east',
        ].map((name) => Number(url.searchParams.get(name)));
        this.bounds = { south, west, north, east };
      }
    });
  }

  get beachIds(): string[] {
    return this.beaches.map(({ id }) => id);
  }

  /** Waits until the map has been at rest for longer than a reload's delay. */
  async waitUntilIdle(): Promise<void> {
    await expect(this.page.getByTestId('beach-map')).toBeVisible();
    await this.page.evaluate(`new Promise((resolve) => {
      let idleCount = 0;
      const intervalId = setInterval(() => {
        const isIdle = document.querySelector('[data-idle=true]') &&
          !document.querySelector('[aria-busy=true]');
        idleCount = isIdle ? idleCount + 1 : 0;
        if (idleCount === 10) {
          clearInterval(intervalId);
          resolve();
        }
      }, 50);
    })`);
  }

  /** Presses where the beach is: its pin, or the cluster that holds it. */
  async pressBeach(beachId: string): Promise<void> {
    await this.waitUntilIdle();
    const map = this.page.getByTestId('beach-map');
    const { width } = (await map.boundingBox())!;
    const { west, east, north } = this.bounds!;
    const { lat, lng } = this.beaches.find(({ id }) => id === beachId)!;
    const pointsPerDegree = width / (east - west);
    const x = (lng - west) * pointsPerDegree;
    const y = (projectLatitude(north) - projectLatitude(lat)) * pointsPerDegree;
    await map.click({ position: { x, y } });
    await this.waitUntilIdle();
  }

  /** Drags the map sideways, slowly enough that it does not coast. */
  async dragBy(distance: number): Promise<void> {
    await this.waitUntilIdle();
    const { mouse } = this.page;
    const startX = distance < 0 ? 300 : 20;
    await mouse.move(startX, 220);
    await mouse.down();
    await mouse.move(startX + distance, 220, { steps: 4 });
    await this.page.waitForTimeout(200);
    await mouse.up();
    await this.waitUntilIdle();
  }
}
