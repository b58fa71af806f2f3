import type { Feature } from '../../feature';

export const payslips: Feature = { endpoints: [] };
