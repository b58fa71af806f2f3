import type { Feature } from '../../feature';

export const paySetup: Feature = { endpoints: [] };
