export const payrollScreens = {};
