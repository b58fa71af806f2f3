import type { Feature } from '../../feature';

export const recruitment: Feature = { endpoints: [] };
