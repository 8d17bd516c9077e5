import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = (): string => {
  const {CHROMIUM_PATH} = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMANDS;
  const executablePath = candidates
    .map(command => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found as ${candidates.join(', ')}. Put it on PATH or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
};
