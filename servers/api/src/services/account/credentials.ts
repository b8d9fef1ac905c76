import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@nightpin/core';

const TOKEN_BYTES = 32;
const CODE_HASH_BYTES = 32;
const SCRYPT_COST = 4096;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function hashAddress(address: string): Buffer {
  return createHash('sha256').update(address).digest();
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Uses scrypt, because a fast hash of a million possible codes is reversed in under a second. */
export function hashCode(code: string, address: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(code, address, CODE_HASH_BYTES, { cost: SCRYPT_COST }, (error, hash) =>
      error ? reject(error) : resolve(hash),
    );
  });
}
