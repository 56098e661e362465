import { test, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Taps or clicks a control, as suits the project's device. In an open dialog, it is the last match. */
export async function pressControl(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = page.getByRole(role, { name, exact: true }).last();
  await (test.info().project.use.hasTouch ? control.tap() : control.click());
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
