export { expect } from '@playwright/test';

export { OFF_VIGO } from '../../dev/demo/waters';
export * from '../../dev/stack';
export { capture } from './capture';
export { button, field, row, text } from './controls';
export { signInOnScreen } from './device';
export { ALONE, test } from './fixtures';
export { wordsIn } from './words';
