import type { Feature } from '../../feature';

export const evaluations: Feature = { endpoints: [] };
