import type { FastifySchemaValidationError } from 'fastify';

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  integer: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

function describeRule({ keyword, params }: FastifySchemaValidationError): string {
  switch (keyword) {
    case 'required':
      return 'is required';
    case 'type':
      return `must be ${TYPE_NAMES[String(params.type)] ?? params.type}`;
    case 'enum':
      return `must be one of ${(params.allowedValues as unknown[]).join(', ')}`;
    case 'minimum':
      return `must be at least ${params.limit}`;
    case 'maximum':
      return `must be at most ${params.limit}`;
    case 'minLength':
      return `must have ${params.limit} or more characters`;
    case 'maxLength':
      return `must have at most ${params.limit} characters`;
    case 'maxItems':
      return `must have at most ${params.limit} items`;
    case 'uniqueItems':
      return 'must not repeat an item';
    default:
      return 'is not valid';
  }
}

/** Turns a JSON Schema violation into a sentence such as "rating must be at most 5." */
export function formatValidationMessage(violation: FastifySchemaValidationError): string {
  const fieldName = violation.params.missingProperty ?? violation.instancePath.split('/')[1];
  return `${fieldName ?? 'The request body'} ${describeRule(violation)}.`;
}
