import Type, { type Static } from 'typebox';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const HttpUrl = Type.String({ format: 'http-url', description: 'an http:// or https:// URL' });

/** Each `description` completes the sentence "NAME must be ..." of the startup error. */
export const SettingsSchema = Type.Object({
  DATABASE_URL: Type.String({
    pattern: '^postgres(ql)?://',
    description: 'a PostgreSQL URL such as postgres://user:password@localhost/nightpin',
  }),
  HOST: Type.String({ description: 'the host name or IP address to listen on' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, description: 'a port number up to 65535' }),
  PUBLIC_URL: Type.String({
    format: 'http-origin',
    description: 'the URL that users open, without a path, such as https://nightpin.example',
  }),
  DATA_DIR: Type.String({ description: 'the directory for photos and the road graph' }),
  SMTP_URL: Type.String({
    format: 'smtp-url',
    description: 'a mail server URL such as smtps://user:password@mail.example:465',
  }),
  MAIL_FROM: Type.String({
    pattern: '^([^\\s<>@]+@[^\\s<>@]+|[^<>]*<[^\\s<>@]+@[^\\s<>@]+>)$',
    description: 'a sender such as hello@nightpin.example or Nightpin <hello@nightpin.example>',
  }),
  CONTACT_EMAIL: Type.Optional(
    Type.String({ pattern: '^[^\\s<>@]+@[^\\s<>@]+$', description: 'an email address' }),
  ),
  TRUST_PROXY: Type.Array(Type.String({ format: 'address-range' }), {
    description:
      "your reverse proxies' IP addresses or CIDR ranges, comma-separated, such as 127.0.0.1 or 10.0.0.0/8",
  }),
  RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, description: 'a positive integer' }),
  MAX_EVENT_LOOP_DELAY_MS: Type.Integer({
    minimum: 0,
    description: 'the event loop delay above which requests are rejected, or 0 for no limit',
  }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 4, description: 'an integer of at least 4' }),
  WEB_APP_DIR: Type.Optional(Type.String({ description: 'the directory of the built web app' })),
  LOG_LEVEL: Type.Enum(LOG_LEVELS, { description: `one of ${LOG_LEVELS.join(', ')}` }),

  PHOTO_HOSTS: Type.Array(Type.String({ pattern: '^[^\\s/]+$' }), {
    description: 'comma-separated host names, without a scheme or a path',
  }),
  BASEMAP_FILE: Type.Optional(Type.String({ description: 'the path of a PMTiles archive' })),
  ROUTER_URL: Type.Optional(HttpUrl),

  SMS_GATEWAY_URL: Type.Optional(HttpUrl),
  SMS_COUNTRIES: Type.Array(Type.String({ pattern: '^[A-Z]{2}$' }), {
    description: 'comma-separated ISO country codes such as GB,US',
  }),

  S3_BUCKET: Type.Optional(Type.String({ description: 'the name of the bucket for photos' })),
  S3_ENDPOINT: Type.Optional(HttpUrl),
  S3_REGION: Type.String({ description: "the object store's region" }),
  S3_ACCESS_KEY_ID: Type.Optional(Type.String({ description: "the object store's access key id" })),
  S3_SECRET_ACCESS_KEY: Type.Optional(Type.String({ description: "the access key's secret" })),

  SENTRY_DSN: Type.Optional(HttpUrl),
  APPLE_TEAM_ID: Type.Optional(
    Type.String({ pattern: '^[A-Z0-9]{10}$', description: 'a 10-character Apple team id' }),
  ),
  ANDROID_CERT_FINGERPRINTS: Type.Array(
    Type.String({ pattern: '^([0-9A-F]{2}:){31}[0-9A-F]{2}$' }),
    { description: 'comma-separated SHA-256 fingerprints in the form AB:CD:...' },
  ),
});

export type Settings = Static<typeof SettingsSchema>;
