import { ResultScreen } from './result/ResultScreen';

export const prepareScreens = { PrepResult: ResultScreen };
