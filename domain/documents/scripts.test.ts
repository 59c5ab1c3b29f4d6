import { typeset } from '@/test/documents/typeset';
import { recogniseAnyScript, type Script } from './scripts';

test.each<[Script, Record<Script, string>]>([
  ['chinese', { chinese: '葡萄糖 5.4', devanagari: '5.4', latin: 'FIE 5.4' }],
  ['devanagari', { chinese: '96', devanagari: 'ग्लूकोज 96', latin: 'TEH 96' }],
  ['latin', { chinese: 'Glycemie a jeun 一 0,96', devanagari: 'Glycemie', latin: 'Glycémie' }],
])('takes the %s reading of a page in that script', async (script, seen) => {
  const boxes = await recogniseAnyScript(async (tried) => typeset(seen[tried]));
  expect(boxes).toEqual(typeset(seen[script]));
});

test('takes the Hindi reading of a page that was also misread as Chinese', async () => {
  const seen = { chinese: '呆叶四 96', devanagari: 'परिणाम 96', latin: 'TEH 96' };
  const boxes = await recogniseAnyScript(async (tried) => typeset(seen[tried]));
  expect(boxes).toEqual(typeset(seen.devanagari));
});
