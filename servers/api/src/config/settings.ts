import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import envSchema, { type EnvSchemaData } from 'env-schema';
import Type from 'typebox';
import { parse as parseYaml } from 'yaml';
import { OperatorError } from '../operatorError';
import { CONFIG_DIRECTORY } from '../paths';
import { isAddressRange, isHttpOrigin, isHttpUrl, isSmtpUrl } from './settings.formats';
import { type Settings, SettingsSchema } from './settings.schema';

export type { Settings };

type SettingName = keyof Settings;

interface ValidationError {
  errors: [{ instancePath: string; params: { missingProperty?: SettingName } }];
}

const SETTING_NAMES = Object.keys(SettingsSchema.properties) as SettingName[];
const S3_SETTING_NAMES: SettingName[] = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
];

function readConfigFile(name: string): EnvSchemaData {
  const path = join(CONFIG_DIRECTORY, `${name}.yml`);
  if (!existsSync(path)) return {};
  try {
    return parseYaml(readFileSync(path, 'utf8'), { prettyErrors: false }) ?? {};
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${(error as Error).message}`);
  }
}

/** An empty variable counts as unset, and a list is comma-separated. */
function readVariables(variables: NodeJS.ProcessEnv): EnvSchemaData {
  const values: EnvSchemaData = {};
  for (const name of SETTING_NAMES) {
    const text = variables[name]?.trim();
    if (!text) continue;
    values[name] = Type.IsArray(SettingsSchema.properties[name]) ? text.split(/\s*,\s*/) : text;
  }
  return values;
}

// The message omits the value, which may contain a password.
function createSettingError(name: SettingName, problem: string): OperatorError {
  const { description } = SettingsSchema.properties[name] as { description?: string };
  return new OperatorError(`${name} ${problem}: it must be ${description}.`);
}

function checkDependentSettings(settings: Settings): void {
  if (settings.PUBLIC_URL.startsWith('https:') && settings.TRUST_PROXY.length === 0) {
    throw createSettingError('TRUST_PROXY', 'is required with an https PUBLIC_URL');
  }
  if (settings.SMS_GATEWAY_URL && settings.SMS_COUNTRIES.length === 0) {
    throw createSettingError('SMS_COUNTRIES', 'is required with SMS_GATEWAY_URL');
  }
  const presentS3Name = S3_SETTING_NAMES.find(name => settings[name]);
  const missingS3Name = S3_SETTING_NAMES.find(name => !settings[name]);
  if (presentS3Name && missingS3Name) {
    throw createSettingError(missingS3Name, `is required with ${presentS3Name}`);
  }
}

/** Reads `names` from `config/base.yml`, then `config/<NODE_ENV>.yml`, then `variables`. */
export function loadPartialSettings<Name extends SettingName>(
  variables: NodeJS.ProcessEnv,
  names: Name[],
): Pick<Settings, Name> {
  const data = {
    ...readConfigFile('base'),
    ...readConfigFile(variables.NODE_ENV ?? 'production'),
    ...readVariables(variables),
  };
  try {
    return envSchema({
      schema: Type.Pick(SettingsSchema, names as string[]),
      data,
      env: false,
      ajv: {
        customOptions: ajv =>
          ajv
            .addFormat('http-url', isHttpUrl)
            .addFormat('http-origin', isHttpOrigin)
            .addFormat('smtp-url', isSmtpUrl)
            .addFormat('address-range', isAddressRange),
      },
    });
  } catch (error) {
    const [{ instancePath, params }] = (error as ValidationError).errors;
    if (params.missingProperty) throw createSettingError(params.missingProperty, 'is not set');
    throw createSettingError(instancePath.split('/')[1] as SettingName, 'is invalid');
  }
}

export function loadSettings(variables: NodeJS.ProcessEnv): Settings {
  const values = loadPartialSettings(variables, SETTING_NAMES);
  const settings = { ...values, PUBLIC_URL: new URL(values.PUBLIC_URL).origin };
  checkDependentSettings(settings);
  return settings;
}
