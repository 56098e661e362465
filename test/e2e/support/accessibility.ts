import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any axe violation of serious or critical impact. */
export async function expectAccessible(page: Page): Promise<void> {
  // A script element would be blocked by the server's content security policy.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(findings).toEqual([]);
}
