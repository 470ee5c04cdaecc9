import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

/** A row or card, whose name goes on with its detail. */
export const row = (within: Page | Locator, title: string) => within.getByRole('button', { name: title });

// The screens under the top one stay in the page, hidden.
export const field = (within: Page | Locator, label: string) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });

export const text = (within: Page | Locator, words: string | RegExp) =>
  within.getByText(words).filter({ visible: true });
