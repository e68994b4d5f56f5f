import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import { basename, extname, join, sep } from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import type { Settings } from '../settings';

function setCaching(response: ServerResponse, path: string): void {
  const hashedName = path.includes(`${sep}_expo${sep}`) || path.includes(`${sep}assets${sep}`);
  response.setHeader('Cache-Control', hashedName ? 'public, max-age=31536000, immutable' : 'no-cache');
  if (basename(path).startsWith('sw.js')) response.setHeader('Service-Worker-Allowed', '/app');
}

/** Lets the one script that is written into the page run, and no other. */
function allowOwnScript(response: ServerResponse, page: string): void {
  const digest = hash('sha256', /<script>([^]*?)<\/script>/.exec(page)?.[1] ?? '', 'base64');
  const policy = String(response.getHeader('Content-Security-Policy'));
  response.setHeader(
    'Content-Security-Policy',
    policy.replace('script-src ', `script-src 'sha256-${digest}' `),
  );
}

/** The app's web build. An address without a file extension is one of its screens. */
export function webApp(folder: string, settings: Settings): Router {
  const router = Router();
  router.get(/.*/, async (request, response, next) => {
    if (extname(request.path) && request.path !== '/index.html') return next();
    const page = await readFile(join(folder, 'index.html'), 'utf8');
    // Whatever previews a shared link needs its picture's full address.
    const withAddress = page.replace(
      'content="/app/',
      () => `content="${new URL('/app/', settings.publicUrl)}`,
    );
    allowOwnScript(response, page);
    response.set('Cache-Control', 'no-cache').send(withAddress);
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
