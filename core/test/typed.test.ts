import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signInCode } from '../src/api/accounts';
import { email, sharedCode, text } from '../src/api/fields';
import { formatKm, formatMoney } from '../src/format';
import { plateKey } from '../src/text';
import {
  readDecimal,
  readHours,
  readMoney,
  readOdometer,
  readPower,
  readTorque,
  readWholeNumber,
} from '../src/typed';

test.each([
  ['572,69', 57_269],
  ['572.69', 57_269],
  ['572,69 €', 57_269],
  ['€572.69', 57_269],
  ['572.69 EUR', 57_269],
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1 234,56', 123_456],
  ['1\u202f234,56\u00a0€', 123_456],
  ['19.99', 1999],
  ['1.234', 123_400],
  ['1,234', 123_400],
  ['1.234.567', 123_456_700],
  ['0,5', 50],
  ['450,-', 45_000],
  ['¤12', 1200],
])('reads %j as %i cents', (typed, value) => expect(readMoney(typed)).toEqual({ ok: true, value }));

test.each([
  ['abc', /such as/],
  ['', /such as/],
  ['1.2.3', /such as/],
  ['1e3', /such as/],
  ['12,34,56', /such as/],
  ['-5', /negative/],
  ['(5.00)', /negative/],
  ['$20', /not in euros/],
  ['20 CHF', /not in euros/],
  ['0.125', /two decimals/],
])('refuses %j as money, and says why', (typed, cause) => {
  expect(readMoney(typed)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test.each([
  ['310 hp', 310],
  ['310', 310],
  ['150 kW', 201],
  ['300PS', 296],
  ['300 cv', 296],
  ['1.001 bhp', 1001],
])('reads %j as %i hp', (typed, value) => expect(readPower(typed)).toEqual({ ok: true, value }));

test.each(['64.250', '64 250 km', '64,250km', '64250'])('reads %j as 64,250 km', (typed) => {
  expect(readOdometer(typed)).toEqual({ ok: true, value: 64_250 });
});

test.each(['1,5', '1.5 h', '1:30', '1h30', '90 min'])('reads %j as an hour and a half', (typed) => {
  expect(readHours(typed)).toEqual({ ok: true, value: 1.5 });
});

test('miles are not taken for kilometres', () => expect(readOdometer('40,000 mi').ok).toBe(false));

test.each([
  [47_500, '475 €'],
  [47_491, '474.91 €'],
  [200_000, '2,000 €'],
  [5, '0.05 €'],
  [-3000, '−30 €'],
])('shows %i cents as %s', (cents, shown) => expect(formatMoney(cents)).toBe(shown));

test('whatever is shown reads back as the same value', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (value) => {
      expect(readMoney(formatMoney(value))).toEqual({ ok: true, value });
      expect(readOdometer(formatKm(value))).toEqual({ ok: true, value });
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test('any text gives a finite value or a message', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0019.,  -€hkWm:'), maxLength: 60 }),
  );
  fc.assert(
    fc.property(typed, (value) => {
      for (const read of [
        readMoney,
        readPower,
        readOdometer,
        readHours,
        readTorque,
        readDecimal,
        readWholeNumber,
      ]) {
        const reading = read(value);
        expect(
          reading.ok ? Number.isFinite(reading.value) && reading.value >= 0 : reading.message !== '',
        ).toBe(true);
      }
    }),
    { seed: 4, numRuns: 5000 },
  );
});

test('addresses, codes and plates are the same however they are typed', () => {
  expect(email.parse(' Mario@Example.com')).toBe('mario@example.com');
  expect(signInCode.parse('012 345')).toBe('012345');
  expect(signInCode.safeParse('12345').success).toBe(false);
  expect(sharedCode.parse('  ab2cd3ef ')).toBe('AB2CD3EF');
  expect(plateKey('ab 123-cd')).toBe(plateKey('AB123CD'));
  expect(plateKey('TÖL-A 12')).toBe('TÖLA12');
});

test('text is trimmed before it is counted, and an emoji counts once', () => {
  expect(text(30, 20).safeParse(`   ten chars.${' '.repeat(20)}`).success).toBe(false);
  expect(text(2).parse(' 🏁🏁 ')).toBe('🏁🏁');
});

test('a euro sign between digits never joins them', () => {
  expect(readMoney('39€25')).toEqual({ ok: true, value: 3925 });
  expect(readMoney('1 234 € 50')).toEqual({ ok: true, value: 123_450 });
  for (const typed of ['39€5', '39 eur 25', '1€234', '-€5', '€-5']) expect(readMoney(typed).ok).toBe(false);
});
