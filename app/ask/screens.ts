import { SentLogScreen } from '../ai/sent/SentLogScreen';
import { SentRequestScreen } from '../ai/sent/SentRequestScreen';
import { ChatScreen } from './ChatScreen';

export const askScreens = {
  Chat: ChatScreen,
  SentLog: SentLogScreen,
  SentRequest: SentRequestScreen,
};
