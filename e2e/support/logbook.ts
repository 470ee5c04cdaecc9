import type { Page } from '@playwright/test';

import { button, field } from './controls';
import type { Translate } from './words';

export const tab = (page: Page, t: Translate, name: string) =>
  page.getByRole('tab', { name: t(`common.tabs.${name}`) });

export const sectionChip = (page: Page, t: Translate, section: string) =>
  page.getByRole('radio', { name: t(`logbook.sections.${section}`) });

export async function openSection(page: Page, t: Translate, section: string) {
  await tab(page, t, 'logbook').click();
  await sectionChip(page, t, section).click();
}

export async function saveWaypointAs(page: Page, t: Translate, name: string) {
  await field(page, t('waypoints.name')).fill(name);
  await button(page, t('common.save')).click();
}
