import { ApiError } from '@nightpin/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { IsEmail } from 'typebox/format';

export interface AddressFields {
  email?: string;
  phone?: string;
}

/** `value` is the canonical form, which identifies an account. */
export type Address =
  { channel: 'email'; value: string } | { channel: 'phone'; value: string; country: string };

/**
 * Narrows `IsEmail`, which also allows quoted names, IP addresses and hosts without a domain. Those
 * would give one mailbox unlimited aliases, and direct the mail server into its own network.
 */
const PUBLIC_MAILBOX_PATTERN = /^[^"]+@[a-z0-9.-]+\.[a-z][a-z0-9-]+$/;

function parseEmailAddress(text: string): Address {
  const value = text.trim().toLowerCase();
  if (!IsEmail(value) || !PUBLIC_MAILBOX_PATTERN.test(value)) {
    throw new ApiError('invalid_input', 'Enter a valid email address.');
  }
  return { channel: 'email', value };
}

function parsePhoneNumber(text: string): Address {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), { extract: false });
  if (!phoneNumber?.country || !phoneNumber.isValid()) {
    throw new ApiError('invalid_input', 'Enter a phone number with its country code, such as +44.');
  }
  return { channel: 'phone', value: phoneNumber.number, country: phoneNumber.country };
}

export function parseAddress({ email, phone }: AddressFields): Address {
  if (email !== undefined && phone === undefined) return parseEmailAddress(email);
  if (phone !== undefined && email === undefined) return parsePhoneNumber(phone);
  throw new ApiError('invalid_input', 'Enter either an email address or a phone number.');
}
