export const paySetupScreens = {};
