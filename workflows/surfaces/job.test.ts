import { setImmediate as settle } from 'node:timers/promises';
import { createFakeServices } from '@/test/fakes/services';
import { startJob } from './job';

async function runJob(services, stages, language = 'en') {
  const job = startJob(services, language);
  for (const stage of stages) job.report(stage);
  job.end();
  await settle();
  return services.jobActivity.jobs.at(-1);
}

it('shows each stage in order, even when the job outruns the system', async () => {
  const { statuses } = await runJob(createFakeServices(), ['sending', 'writing', 'done']);
  expect(statuses).toMatchObject([
    { title: 'Nadilo', stage: 'Redacting', progress: 0.25 },
    { title: 'Nadilo', stage: 'Sending', progress: 0.5 },
    { title: 'Nadilo', stage: 'Writing', progress: 0.75 },
    { title: 'Nadilo', stage: 'Done', progress: 1 },
  ]);
});

it('leaves Done showing when the job ends', async () => {
  const { state } = await runJob(createFakeServices(), ['done']);
  expect(state).toBe('finished');
});

it('goes away when the job fails or is cancelled', async () => {
  const { state } = await runJob(createFakeServices(), ['sending']);
  expect(state).toBe('dismissed');
});

it('shows a stage once, however often a stream reports it', async () => {
  const { statuses } = await runJob(createFakeServices(), ['writing', 'writing', 'writing']);
  expect(statuses.map(({ stage }) => stage)).toEqual(['Redacting', 'Writing']);
});

it('speaks the app’s language', async () => {
  const { statuses } = await runJob(createFakeServices(), ['done'], 'de');
  expect(statuses.at(-1).stage).toBe('Fertig');
});

it('ends only its own activity when two jobs overlap', async () => {
  const services = createFakeServices();
  startJob(services, 'en');
  await runJob(services, []);
  expect(services.jobActivity.jobs.map(({ state }) => state)).toEqual(['showing', 'dismissed']);
});

it('lets the job run when the user has switched activities off', async () => {
  const services = createFakeServices();
  services.jobActivity.show = () => Promise.reject(new Error('Switched off'));
  await expect(runJob(services, ['sending', 'done'])).resolves.toBeUndefined();
});
