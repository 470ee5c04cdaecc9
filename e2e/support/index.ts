export { expect } from '@playwright/test';

export * from '../../dev/stack';
export { capture } from './capture';
export { type Device, OFF_VIGO, signInOnScreen } from './device';
export { ALONE, test } from './fixtures';
export { type Translate, wordsIn } from './words';
