import type { Feature } from '../../feature';

export const auditTrail: Feature = { endpoints: [] };
