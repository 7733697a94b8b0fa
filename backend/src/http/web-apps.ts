import { join } from 'node:path';
import express, { Router } from 'express';
import { installRoot } from '../common/install-root';

/** Bundlers put a content hash in these files' names, so they never change. */
const hashedFile = /[\\/](assets|_expo)[\\/]/;

function singlePageApp(root: string): Router {
  return Router()
    .use(
      express.static(root, {
        setHeaders: (response, path) => {
          if (!hashedFile.test(path.slice(root.length))) return;
          response.setHeader('Cache-Control', 'max-age=31536000, immutable');
        },
      }),
    )
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root }));
}

/** The console and the phone app's web build. */
export function webApps(): Router {
  return Router()
    .use('/console', singlePageApp(join(installRoot, 'admin/dist')))
    .use('/app', singlePageApp(join(installRoot, 'mobile/dist')))
    .get('/', (_request, response) => response.redirect('/app/'));
}
