export const askScreens = {};
