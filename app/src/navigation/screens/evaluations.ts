export const evaluationScreens = {};
