import type { Feature } from '../../feature';

export const leave: Feature = { endpoints: [] };
