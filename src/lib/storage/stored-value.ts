import * as v from 'valibot';

/** Described in docs/storage.md. A new version needs a migration and a fixture. */
const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

export type Schema<Value> = v.GenericSchema<unknown, Value>;

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is absent, is not JSON, has another version or does not match `schema`. */
export function parseValue<Value>(text: string | null, schema: Schema<Value>): Value | null {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return null;
  const data = v.safeParse(schema, envelope.output.data, { abortEarly: true });
  return data.success ? data.output : null;
}
