export const labsScreens = {};
