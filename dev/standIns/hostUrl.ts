import Constants from 'expo-constants';
import { HOST_PORT } from '../host/port';
import { launchParameters } from '../scenario';

const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** Where dev/host answers: on the computer that serves the bundle. */
export const HOST_URL = `http://${computer}:${Number(launchParameters.hostPort ?? HOST_PORT)}`;
