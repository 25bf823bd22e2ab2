/** Studio's build output, relative to the functions package. */
export const STUDIO_DIRECTORY = 'studio-site';
/** In `STUDIO_DIRECTORY`. The build writes it, because it names the origins that the build connects to. */
export const POLICY_FILE_NAME = 'content-security-policy.txt';
