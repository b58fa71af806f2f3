import type { Feature } from '../../feature';

export const payroll: Feature = { endpoints: [] };
