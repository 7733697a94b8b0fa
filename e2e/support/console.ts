import type { Page } from 'playwright-core';

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const goTo = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true }).click();

/** Fills fields by their labels. A pattern picks an option of a list. */
export async function fill(page: Page, fields: Record<string, string | RegExp>) {
  for (const [label, value] of Object.entries(fields)) {
    const field = page.getByLabel(label, { exact: true }).and(page.locator('input')).last();
    if (typeof value === 'string') {
      await field.fill(value);
    } else {
      await field.click();
      await page.getByRole('option', { name: value }).first().click();
    }
  }
}

/** Fills the open dialog, presses its button and waits for it to close. */
export async function submit(page: Page, fields: Record<string, string | RegExp>, button = 'Save') {
  const dialog = page.getByRole('dialog');
  await dialog.waitFor();
  await fill(page, fields);
  await dialog.getByRole('button', { name: button, exact: true }).click();
  await dialog.waitFor({ state: 'detached' });
}
