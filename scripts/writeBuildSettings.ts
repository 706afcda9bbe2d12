/** Writes build-settings.json from API_URL and MAPBOX_ACCESS_TOKEN. */
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseBuildSettings } from '../src/native/buildSettings';

const OUTPUT_PATH = 'build-settings.json';

try {
  const { values } = parseArgs({ options: { debug: { type: 'boolean' } } });
  const settings = parseBuildSettings(
    {
      apiUrl: process.env.API_URL,
      mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN || null,
    },
    { isRelease: !values.debug },
  );
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(settings, null, 2)}\n`);
  console.log(`Wrote ${OUTPUT_PATH}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
