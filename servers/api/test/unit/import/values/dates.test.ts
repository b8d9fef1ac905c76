import { describe, expect, it } from 'vitest';
import {
  parseDate,
  parseTimeOfDay,
  parseTimestamp,
} from '../../../../src/services/import/values/dates';
import { InvalidValueError } from '../../../../src/services/import/values/valueErrors';

describe('dates', () => {
  it.each([
    '2027-01-31',
    '2027/1/31',
    '20270131',
    '31.01.2027',
    '31/01/2027',
    '1/31/27',
    '31 Jan 2027',
    '31-Jan-27',
    'January 31st, 2027',
    'Sunday, January 31, 2027',
    '01.31.2027',
    '2027-01-31 00:00:00',
    '46418',
  ])('reads %s', text => {
    expect(parseDate(text, {})).toBe('2027-01-31');
  });

  it.each(['2027-02-30', '13/13/2027', '31 Foo 2027', '2027', 'tomorrow'])('rejects %s', text => {
    expect(() => parseDate(text, {})).toThrow(InvalidValueError);
  });

  it.each([
    [undefined, '2027-04-03'],
    ['mdy', '2027-03-04'],
  ])('reads 03.04.2027 in the order %s as %s', (dateOrder, expected) => {
    expect(parseDate('03.04.2027', { dateOrder })).toBe(expected);
  });

  it("rejects a date that contradicts the file's order", () => {
    expect(() => parseDate('12/25/2027', { dateOrder: 'dmy' })).toThrow(InvalidValueError);
  });

  it.each([
    ['2027-01-31T18:30:00.250Z', '18:30:00.250'],
    ['2027-01-31T18:30:00+05:30', '13:00:00.000'],
    ['2027-01-31 18:30:00+01', '17:30:00.000'],
    ['2027-01-31 08:30:00.123456-0500', '13:30:00.123'],
    ['2027-01-31 18:30', '18:30:00.000'],
    ['1/31/2027 6:30 PM', '18:30:00.000'],
    ['1/31/2027 12:30 am', '00:30:00.000'],
    ['2027-01-31', '00:00:00.000'],
  ])('reads %s as %s UTC', (text, expectedTime) => {
    expect(parseTimestamp(text, {}).toISOString()).toBe(`2027-01-31T${expectedTime}Z`);
  });

  it('rejects a time that does not exist', () => {
    expect(() => parseTimestamp('2027-01-31 25:00', {})).toThrow(InvalidValueError);
  });

  it("reads a workbook's time cell", () => {
    expect(parseTimeOfDay(new Date('1899-12-30T14:59:59.999Z'))).toBe('15:00');
  });
});
