import path from 'node:path';

export const resolveProjectPath = (...segments: string[]): string =>
  path.resolve(__dirname, '..', ...segments);
