import type { Step } from './steps';

export const RELEASE_BUNDLES: Step = {
  name: 'Release bundles',
  command: ['vitest', 'run', '--project', 'release'],
};

/** Runs the web export that the step above leaves. */
export const RELEASE_IN_BROWSER: Step = {
  name: 'The release in Chromium',
  command: ['playwright', 'test', '--config', 'playwright.release.config.ts'],
};
