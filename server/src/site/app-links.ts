import { Router } from 'express';
import type { Settings } from '../platform/settings';

/** What iOS and Android fetch before they let the phone app open this server's /app links. */
export function appLinkFiles({ appId, appleTeamId, androidCertificates }: Settings['phoneApp']): Router {
  const router = Router();
  if (appleTeamId) {
    const details = [
      { appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/app' }, { '/': '/app/*' }] },
    ];
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details } });
    });
  }
  if (androidCertificates.length > 0) {
    const target = {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: androidCertificates,
    };
    router.get('/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router;
}
