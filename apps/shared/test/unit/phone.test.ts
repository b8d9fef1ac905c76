import { expect, test } from 'vitest';
import { getPhoneUrl } from '../../src/utils/phone.utils';

test.each([
  ['+33 (0)1 44 58 10 10', '+33144581010'],
  ['(+33) (0)1 44 58 10 10', '+33144581010'],
  ['+39 06 6988 1234', '+390669881234'],
  ['(0)20 7946 0000', '02079460000'],
  ['+1 202-555-0100 ext. 12', '+12025550100'],
  ['+91 22 5550 0100 / 5550 0101', '+912255500100'],
  ['Tel. 030 / 555 0100', '0305550100'],
])('%s dials %s', (phone, expectedNumber) => {
  expect(getPhoneUrl(phone)).toBe(`tel:${expectedNumber}`);
});
