export const prepareScreens = {};
