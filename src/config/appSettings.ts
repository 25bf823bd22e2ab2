import { z } from 'zod';

const appSettingsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  appId: z.string().min(1),
  /** Where the `web` function is served, with no trailing slash. */
  webUrl: z.string().regex(/^https:\/\/.*[^/]$/),
});

function readSettingsFile(): unknown {
  try {
    // Metro treats a require inside `try` as optional, so a fresh clone still bundles.
    return require('../../app-settings.json');
  } catch (cause) {
    throw new Error(
      'app-settings.json was missing when this build was bundled; see docs/accounts.md',
      { cause },
    );
  }
}

export function loadAppSettings() {
  const result = appSettingsSchema.safeParse(readSettingsFile());
  if (!result.success) {
    throw new Error(
      `app-settings.json is invalid: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
