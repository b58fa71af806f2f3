export const studentScreens = {};
