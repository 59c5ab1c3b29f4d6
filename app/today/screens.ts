export const todayScreens = {};
