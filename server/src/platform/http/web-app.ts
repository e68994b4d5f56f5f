import type { ServerResponse } from 'node:http';
import { basename, extname, sep } from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

function setCaching(response: ServerResponse, path: string): void {
  const hashedName = path.includes(`${sep}_expo${sep}`) || path.includes(`${sep}assets${sep}`);
  response.setHeader('Cache-Control', hashedName ? 'public, max-age=31536000, immutable' : 'no-cache');
  if (basename(path).startsWith('sw.js')) response.setHeader('Service-Worker-Allowed', '/app');
}

/** The app's web build. An address without a file extension is one of its screens. */
export function webApp(folder: string): Router {
  const router = Router();
  router.use((request, _response, next) => {
    if (!extname(request.path)) request.url = '/index.html';
    next();
  });
  router.use(
    expressStaticGzip(folder, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { dotfiles: 'allow', setHeaders: setCaching },
    }),
  );
  return router;
}
