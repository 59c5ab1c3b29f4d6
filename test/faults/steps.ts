/** Breaks a job at each of its steps in turn. A step is any call to a file, the keychain or SQLite. */
import type { FakeServices } from '../fakes/services';

/** After a `failure` the job can still tidy up. After a `kill`, nothing more of it takes effect. */
type Fault = 'failure' | 'kill';

interface Trial {
  createPhone: () => Promise<FakeServices>;
  job: (phone: FakeServices) => Promise<unknown>;
  /** Runs on the phone once it works again. `failed` is whether the job said that it had. */
  check: (phone: FakeServices, failed: boolean) => Promise<void>;
}

const ENGINE_CALLS = ['exists', 'open', 'remove', 'onStatement'];

function beforeEachStep({ files, cache, secrets, sqlite }: FakeServices, before: () => void) {
  const methodsOf = (edge) => Object.keys(edge).filter((name) => typeof edge[name] === 'function');
  for (const edge of [files, cache, secrets, sqlite]) {
    for (const name of edge === sqlite ? ENGINE_CALLS : methodsOf(edge)) {
      const method = edge[name];
      function step(...args) {
        before();
        return method(...args);
      }
      edge[name] = name === 'onStatement' ? step : async (...args) => step(...args);
    }
  }
}

/** The last run has no step left to break, and must succeed. */
export async function atEachStep(fault: Fault, { createPhone, job, check }: Trial) {
  for (let broken = 1; ; broken += 1) {
    const phone = await createPhone();
    let steps = 0;
    let running = true;
    beforeEachStep(phone, () => {
      if (!running) return;
      steps += 1;
      if (steps === broken || (fault === 'kill' && steps > broken)) throw new Error('I/O error');
    });

    const [{ status }] = await Promise.allSettled([job(phone)]);
    running = false;
    await check(phone, status === 'rejected');
    await phone.dbFile.close();
    if (steps < broken) return expect(status).toBe('fulfilled');
  }
}
