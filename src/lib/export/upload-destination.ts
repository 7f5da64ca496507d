import * as v from 'valibot';
import type { AuthScheme, UploadDestination } from '~/types/export';

// Together these stay near the 2 kB that secure storage is known to accept for one value.
const MAX_URL_LENGTH = 500;
const MAX_ACCESS_KEY_LENGTH = 1300;
const MAX_AUTH_NAME_LENGTH = 100;

const RESERVED_HEADER_NAMES = [
  'host',
  'content-type',
  'content-length',
  'transfer-encoding',
  'connection',
];
const INVALID_URL_MESSAGE = 'Enter a full link, such as https://example.com/upload.';

type TextField = 'url' | 'accessKey' | 'authName';
export type DestinationErrors = Partial<Record<TextField, string>>;

const urlSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_URL_LENGTH, `The link can have at most ${MAX_URL_LENGTH} characters.`),
  v.regex(/^\S+$/, INVALID_URL_MESSAGE),
  v.transform((text) => (/^[a-z]+:\//i.test(text) ? text : `https://${text}`)),
  v.url(INVALID_URL_MESSAGE),
  v.transform((text) => new URL(text)),
  v.check(
    (url) => url.protocol === 'https:',
    'The link must start with https://, so that your workouts are sent encrypted.',
  ),
  v.check((url) => /[.:]/.test(url.host), INVALID_URL_MESSAGE),
  v.check(
    (url) => !url.username && !url.password,
    'Remove the user name and password from the link, and enter them below as Basic.',
  ),
  v.transform((url) => url.href),
);

const accessKeySchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(
    MAX_ACCESS_KEY_LENGTH,
    `The key can have at most ${MAX_ACCESS_KEY_LENGTH} characters.`,
  ),
  v.regex(/^[ -~]*$/, 'The key contains a line break or an unusual character. Copy it again.'),
);

const trimmedNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(
    MAX_AUTH_NAME_LENGTH,
    `The name can have at most ${MAX_AUTH_NAME_LENGTH} characters.`,
  ),
);

const AUTH_NAME_SCHEMAS: Record<AuthScheme, v.GenericSchema<string>> = {
  bearer: v.pipe(
    v.string(),
    v.transform(() => ''),
  ),
  basic: v.pipe(trimmedNameSchema, v.regex(/^[^:\r\n]+$/, 'Enter a user name without a colon.')),
  header: v.pipe(
    trimmedNameSchema,
    v.transform((name) => name.replace(/:$/, '')),
    v.regex(/^[\w-]+$/, 'Enter a header name of letters, digits and hyphens, such as X-API-Key.'),
    v.check(
      (name) => !RESERVED_HEADER_NAMES.includes(name.toLowerCase()),
      'That header is reserved. Enter the one that your service names.',
    ),
  ),
};

/** Normalizes the form as the user typed it, or returns a message for each invalid field. */
export function parseUploadDestination(form: UploadDestination): {
  destination: UploadDestination | null;
  errors: DestinationErrors;
} {
  const authScheme = form.accessKey.trim() === '' ? 'bearer' : form.authScheme;
  // A key is often copied together with the scheme that precedes it in the header.
  const accessKey =
    authScheme === 'bearer' ? form.accessKey.replace(/^\s*bearer\s+/i, '') : form.accessKey;
  const schema = v.object({
    url: urlSchema,
    accessKey: accessKeySchema,
    authName: AUTH_NAME_SCHEMAS[authScheme],
  });

  const result = v.safeParse(schema, { ...form, accessKey }, { abortPipeEarly: true });
  if (result.success) return { destination: { ...result.output, authScheme }, errors: {} };

  const messages = v.flatten<typeof schema>(result.issues).nested;
  return {
    destination: null,
    errors: {
      url: messages?.url?.[0],
      accessKey: messages?.accessKey?.[0],
      authName: messages?.authName?.[0],
    },
  };
}
