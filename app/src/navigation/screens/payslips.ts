export const payslipScreens = {};
