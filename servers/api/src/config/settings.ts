export interface Settings {
  DATABASE_URL: string;
  HOST: string;
  PORT: number;
  PUBLIC_URL: string;
  DATA_DIR: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  CONTACT_EMAIL?: string;
  TRUST_PROXY?: string;
  PHOTO_HOSTS: string[];
  BASEMAP_FILE?: string;
  ROUTER_URL?: string;
  RATE_LIMIT_PER_MINUTE: number;
  LOG_LEVEL: string;
  SMS_GATEWAY_URL?: string;
  SMS_COUNTRIES: string[];
}

export function loadSettings(variables: NodeJS.ProcessEnv): Settings {
  return {
    HOST: '127.0.0.1',
    LOG_LEVEL: 'info',
    ...variables,
    PORT: Number(variables.PORT ?? 4000),
    RATE_LIMIT_PER_MINUTE: Number(variables.RATE_LIMIT_PER_MINUTE ?? 600),
    PHOTO_HOSTS: variables.PHOTO_HOSTS?.split(',') ?? [],
    SMS_COUNTRIES: variables.SMS_COUNTRIES?.split(',') ?? [],
  } as Settings;
}
