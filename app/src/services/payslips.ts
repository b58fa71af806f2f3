import { payslipRoutes } from '@school-hr/core/contract/payslips';
import { defineDownload } from './commands';
import { defineList, defineQuery } from './queries';

export const usePayslips = defineList(payslipRoutes.list, 'ownOnPhones');
export const usePayslip = defineQuery(payslipRoutes.get, 'ownOnPhones');
export const usePayForecast = defineQuery(payslipRoutes.forecast, 'never');
export const usePayslipPage = defineQuery(payslipRoutes.print, 'never');
export const downloadPayslip = defineDownload(payslipRoutes.pdf);
