export const journalScreens = {};
