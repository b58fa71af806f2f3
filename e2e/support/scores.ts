import type { Page } from '@playwright/test';

export async function give(page: Page, scores: Record<string, number>) {
  for (const [criterion, score] of Object.entries(scores)) {
    const scale = page.getByRole('radiogroup', { name: criterion });
    await scale.getByRole('radio', { name: String(score) }).click();
  }
}
