import type { Feature } from '../../feature';

export const approvals: Feature = { endpoints: [] };
