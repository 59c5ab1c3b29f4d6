import { HandoutScreen } from './HandoutScreen';

export const handoutScreens = { Handout: HandoutScreen };
