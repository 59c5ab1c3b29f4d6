export const handoutScreens = {};
