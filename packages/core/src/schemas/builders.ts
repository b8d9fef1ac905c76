import {
  type Static,
  type TArray,
  type TObject,
  type TSchema,
  type TSchemaOptions,
  type TUnsafe,
  Type,
} from 'typebox';

// These use `type` lists and `enum` instead of `anyOf`, which the reply serializer resolves slowly.

export function Nullable<Schema extends TSchema & { type: string }>(
  schema: Schema,
): TUnsafe<Static<Schema> | null> {
  return Type.Unsafe<Static<Schema> | null>({ ...schema, type: [schema.type, 'null'] });
}

export function StringEnum<const Values extends readonly string[]>(
  values: Values,
  options: TSchemaOptions = {},
): TUnsafe<Values[number]> {
  return Type.Unsafe<Values[number]>({ type: 'string', enum: values, ...options });
}

export function PageOf<Schema extends TSchema>(
  item: Schema,
): TObject<{ items: TArray<Schema>; next: TUnsafe<string | null> }> {
  return Type.Object({
    items: Type.Array(item),
    next: Nullable(Type.String({ description: 'Pass as `cursor` to get the next page' })),
  });
}
