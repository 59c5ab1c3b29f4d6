import fc from 'fast-check';
import { CODE_LENGTH, makeRecoveryCode, readRecoveryCode } from './recoveryCode';

const CODE = '10AB-CDEF-GHJK-MNPQ-RSTV-WXYZ';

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
  expect(readRecoveryCode(' 10ab cdef ghjk mnpq rstv wxyz\n')).toBe(CODE);
});

test('takes l for 1 and O for 0', () => {
  expect(readRecoveryCode('lOAB-CDEF-GHJK-MNPQ-RSTV-WXYZ')).toBe(CODE);
});

test('refuses a code with a character missing', () => {
  expect(readRecoveryCode(CODE.slice(1))).toBeNull();
});
