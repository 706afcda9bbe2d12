import { z } from 'zod';

export interface BuildSettings {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Null builds the app without its map. */
  mapboxAccessToken: string | null;
}

interface ParseOptions {
  /** Release builds on both platforms refuse cleartext HTTP. */
  isRelease: boolean;
}

function createSchema({ isRelease }: ParseOptions): z.ZodType<BuildSettings> {
  // A pattern, because z.url() depends on React Native's partial URL class.
  const urlPattern = isRelease
    ? /^https:\/\/[^\s/?#]+[^\s?#]*$/
    : /^https?:\/\/[^\s/?#]+[^\s?#]*$/;
  const schemes = isRelease ? 'https://' : 'http:// or https://';

  return z.object({
    apiUrl: z
      .string('API_URL is required')
      .regex(urlPattern, `API_URL must be an ${schemes} URL without a query`)
      .transform((url) => url.replace(/\/+$/, '')),
    // The bundle is readable, so a secret (sk.) token must never be in it.
    mapboxAccessToken: z
      .string()
      .startsWith('pk.', 'MAPBOX_ACCESS_TOKEN must be a public (pk.) token')
      .nullable()
      .default(null),
  });
}

/** Throws an error that names each invalid setting, and not its value. */
export function parseBuildSettings(
  value: unknown,
  options: ParseOptions,
): BuildSettings {
  const result = createSchema(options).safeParse(value);
  if (!result.success) {
    const messages = result.error.issues.map((issue) => issue.message);
    throw new Error(`Invalid build settings: ${messages.join('; ')}`);
  }
  return result.data;
}
