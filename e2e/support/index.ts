export { expect } from '@playwright/test';

export { OFF_VIGO } from '../../dev/demo/waters';
export * from '../../dev/stack';
export { capture } from './capture';
export { button, field, row, text } from './controls';
export { type Device, signInOnScreen } from './device';
export { ALONE, test } from './fixtures';
export { type Translate, wordsIn } from './words';
