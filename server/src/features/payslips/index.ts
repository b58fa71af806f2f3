import type { Feature } from '../../feature';
import { endpoints } from './routes';
import { keepNeededParts, keepUsedRules } from './setupGuards';

export const payslips: Feature = { endpoints, listeners: [keepUsedRules, keepNeededParts] };
