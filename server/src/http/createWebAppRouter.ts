import path from 'node:path';
import express, { Router } from 'express';

/** Serves the exported single-page app. Files under these directories have a hash in their name. */
const IMMUTABLE_DIRECTORIES = ['_expo', 'assets'];

export function createWebAppRouter(webAppDirectory: string): Router {
  const root = path.resolve(webAppDirectory);
  const router = Router();
  for (const directory of IMMUTABLE_DIRECTORIES) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/${directory}`, express.static(path.join(root, directory), options));
  }
  router.use(express.static(root));
  router.get('/{*route}', (_request, response) => response.sendFile('index.html', { root }));
  return router;
}
