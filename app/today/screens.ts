import { NinetyDayLookScreen } from './NinetyDayLookScreen';
import { ReadInputsScreen } from './ReadInputsScreen';
import { SignalDetailScreen } from './SignalDetailScreen';

export const todayScreens = {
  ReadInputs: ReadInputsScreen,
  SignalDetail: SignalDetailScreen,
  NinetyDayLook: NinetyDayLookScreen,
};
