/** Starts the dev entry and its host. Arguments go on to `expo start`. */
import { serve } from '@hono/node-server';
import { createHost } from '../host/host';
import { HOST_PORT } from '../host/port';
import { runExpo } from './expo';

const args = process.argv.slice(2);
// A phone reaches this computer over the local network, unless told to keep to itself.
const hostname = args.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';

serve({ fetch: createHost().fetch, port: HOST_PORT, hostname }, () => {
  console.log(`Link service and stand-ins: http://localhost:${HOST_PORT}`);
});

void runExpo(['start', ...args, 'dev']).then(() => process.exit());
