import type { Feature } from '../../feature';
import { endpoints } from './routes';
import { keepUsedRules } from './usedRules';

export const payslips: Feature = { endpoints, listeners: [keepUsedRules] };
