import { newInstitution } from '@school-hr/core/contract/accounts';
import { boot } from '../boot';
import { addInstitution } from '../features/accounts';
import { parseInput } from '../http/parseInput';
import type { Settings } from '../settings';

export async function initCommand(settings: Settings, options: unknown): Promise<void> {
  const input = parseInput(newInstitution, options);
  const runtime = await boot(settings);
  try {
    await addInstitution(runtime, input);
    console.log(`Added ${input.name}. Its Admin signs in as ${input.adminEmail}.`);
  } finally {
    await runtime.database.close();
  }
}
