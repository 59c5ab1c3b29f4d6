import fc from 'fast-check';
import { CODE_LENGTH, makeRecoveryCode, readRecoveryCode } from './recoveryCode';

const CODE = '10A8-C0EF-6HJK-MNP0-R5TV-WXY2';

test('reads back every code that it makes', () => {
  const random = fc.uint8Array({ minLength: CODE_LENGTH, maxLength: CODE_LENGTH });
  fc.assert(
    fc.property(random.map(makeRecoveryCode), (code) => {
      expect(readRecoveryCode(code)).toBe(code);
    }),
    { seed: 1 },
  );
});

test('accepts lower case and spaces', () => {
  expect(readRecoveryCode(' 10a8 c0ef 6hjk mnp0 r5tv wxy2\n')).toBe(CODE);
});

test('takes a letter for the character that it looks like', () => {
  expect(readRecoveryCode('lOAB-CDEF-GHJK-MNPQ-RSTU-WXYZ')).toBe(CODE);
});

test('refuses a code with a character missing', () => {
  expect(readRecoveryCode(CODE.slice(1))).toBeNull();
});
