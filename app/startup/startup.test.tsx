import { screen } from '@testing-library/react-native';
import { createAiClient } from '@/services/ai/client';
import { createHttpTransport } from '@/services/ai/httpTransport';
import { openApp } from '@/test/app';
import { usually } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';

const HEAVY = [
  ['pdf.js', /node_modules\/unpdf\//],
  ['the AI SDK', /node_modules\/(ai|@ai-sdk)\//],
  ['a record parser', /node_modules\/(fast-xml-parser|papaparse)\//],
  ['the redactor', /data\/redaction\/|node_modules\/libphonenumber-js\//],
  ['another language', /(?<!node_modules.*)\/locales\/(fr|de|hi|zh-Hans|es)\//],
];

describe('by the time that Today is drawn', () => {
  let evaluated;

  beforeAll(async () => {
    const services = await createOnboardedServices();
    services.health.record('hrv', [...usually(50, 5), 40]);
    await openApp({ ...services, ai: createAiClient(createHttpTransport(fetch, services.clock)) });
    await screen.findByText('Your HRV is well below your usual range');
    evaluated = Object.keys(require.cache);
  });

  test('the user’s language has been evaluated', () => {
    expect(evaluated).toContain(require.resolve('@/locales/en'));
  });

  test.each(HEAVY)('%s has not been evaluated', (_name, pattern) => {
    expect(evaluated.filter((path) => pattern.test(path))).toEqual([]);
  });
});
