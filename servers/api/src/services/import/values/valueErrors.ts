/** A value that cannot be used. Its field or its row is skipped, and the import continues. */
export class InvalidValueError extends Error {
  override readonly name = 'InvalidValueError';
}

/** A value with two readings. It stops the import, and `message` names the option that settles it. */
export class AmbiguousValueError extends Error {
  override readonly name = 'AmbiguousValueError';
}
