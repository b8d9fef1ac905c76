/** Ends before an extension or a second number. A slash after only an area code is part of the number. */
const FIRST_NUMBER = /^(\D*\d){7}[^a-z#/]*/i;
/** A country code with the prefix for domestic calls, as in "+33 (0)1". */
const TRUNK_PREFIX = /(\+\d+)[\s.)-]*\(0\)/;

/** The `tel:` URL of a phone number as a catalogue prints it. */
export function getPhoneUrl(phone: string): string {
  const phoneNumber = FIRST_NUMBER.exec(phone)?.[0] ?? phone;
  return `tel:${phoneNumber.replace(TRUNK_PREFIX, '$1').replace(/[^+\d]/g, '')}`;
}
