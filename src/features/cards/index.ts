export const cardScreens = {};
