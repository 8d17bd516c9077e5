import * as z from 'zod';

import {DEV_PORTS} from '../emulators/settings';

const launchOptionsSchema = z.object({
  /** Phones with different ids share neither storage nor a sign-in. */
  phoneId: z.string().default('single'),
  authPort: z.coerce.number().default(DEV_PORTS.auth),
  functionsPort: z.coerce.number().default(DEV_PORTS.functions),
  /** The deep link that launches the app. */
  initialUrl: z.string().optional(),
  textScale: z.coerce.number().default(1),
  /** Reports the safe-area insets of a status bar and a home indicator. */
  hasSystemBars: z.stringbool().default(false),
  /** Points the camera at the webcam from launch. */
  usesWebcam: z.stringbool().default(true),
  isOnline: z.stringbool().default(true),
  cameraStatus: z
    .enum(['undetermined', 'granted', 'denied', 'unavailable'])
    .default('granted'),
  /** The status after the camera permission prompt; `undetermined` is no answer. */
  cameraPromptAnswer: z
    .enum(['granted', 'denied', 'undetermined'])
    .default('granted'),
  clockSkewMs: z.coerce.number().default(0),
  isBrightnessFailing: z.stringbool().default(false),
  /** Shows what a release build shows without these comma-separated settings. */
  missingSettings: z.string().optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

export const parseLaunchOptions = (query: string): LaunchOptions =>
  launchOptionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));

/** Returns the path and query of the page that shows one phone. */
export const buildPhonePath = (
  options: Partial<LaunchOptions> & Pick<LaunchOptions, 'phoneId'>,
): string => {
  const parameters = Object.entries(options)
    .filter(
      ([name, value]) =>
        name in launchOptionsSchema.shape && value !== undefined,
    )
    .map(([name, value]) => [name, String(value)]);
  return `/?${new URLSearchParams(parameters)}`;
};
