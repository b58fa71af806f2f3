import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { findProgram } from './findProgram';

/** `CHROMIUM_PATH`, else the system's browser, else Playwright's own, downloaded once. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findProgram('chromium') ?? findProgram('google-chrome');
  if (!executablePath && !existsSync(chromium.executablePath())) {
    execSync('npx playwright install chromium', { stdio: 'inherit' });
  }
  return { executablePath, args: ['--disable-background-networking', '--no-proxy-server'] };
}
