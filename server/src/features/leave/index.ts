import type { Feature } from '../../feature';

export { leaveDaysChanged } from './events';
export { PENDING_LEAVE } from './pending';

export const leave: Feature = { endpoints: [] };
