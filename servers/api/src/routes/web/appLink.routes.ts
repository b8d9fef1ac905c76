import { getTargetPagePath, TARGET_TYPES } from '@nightpin/core';
import type { Settings } from '../../config/settings';
import type { App } from '../routes.types';

const APP_ID = 'app.nightpin';

function createAppleAssociation(teamId: string): object {
  const components = TARGET_TYPES.map(targetType => ({
    '/': getTargetPagePath({ targetType, targetId: '*' }),
  }));
  return { applinks: { details: [{ appIDs: [`${teamId}.${APP_ID}`], components }] } };
}

function createAndroidAssetLinks(fingerprints: string[]): object[] {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}

/** Phones read these files before they open this server's links in the app. */
export function registerAppLinkRoutes(
  app: App,
  settings: Pick<Settings, 'APPLE_TEAM_ID' | 'ANDROID_CERT_FINGERPRINTS'>,
): void {
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_FINGERPRINTS: fingerprints } = settings;
  const options = { schema: { hide: true } };
  if (teamId) {
    app.get('/.well-known/apple-app-site-association', options, () =>
      createAppleAssociation(teamId),
    );
  }
  if (fingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', options, () => createAndroidAssetLinks(fingerprints));
  }
}
