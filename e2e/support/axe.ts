import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { AxeResults, RunOptions } from 'axe-core';

declare const axe: { run(options: RunOptions): Promise<AxeResults> } | undefined;

// The print preview's frame runs no script, and so not axe's.
const OPTIONS: RunOptions = { resultTypes: ['violations'], iframes: false };

/** Loading axe takes longer than running it, so a page that has it keeps it. */
async function analyze(page: Page): Promise<AxeResults> {
  const again = await page.evaluate(
    options => (typeof axe === 'undefined' ? null : axe.run(options)),
    OPTIONS,
  );
  return again ?? new AxeBuilder({ page }).setLegacyMode().options(OPTIONS).analyze();
}

/** Checks all of axe's default rules. The test goes on after a violation, to report them all. */
export async function expectAccessible(page: Page, where: string): Promise<void> {
  const { violations } = await analyze(page);
  const found = violations.map(
    ({ id, nodes: [node] }) => `${id}: ${node?.html} ${node?.failureSummary}`,
  );
  expect.soft(found, where).toEqual([]);
}
