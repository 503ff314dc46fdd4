import { fileURLToPath } from 'node:url';
import express from 'express';

const root = fileURLToPath(new URL('../../dist/web', import.meta.url));

// A file with a hash in its name never changes. The others name those files, so they are checked on every use.
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const setHeaders = (response, path) =>
  response.set('Cache-Control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');

/** Serves the web build. The app's own addresses all start with /app, clear of the API's. */
export const webBuild = express
  .Router()
  .get('/app{/*screen}', (_request, response) =>
    setHeaders(response, 'index.html').sendFile('index.html', { root }),
  )
  .use(express.static(root, { setHeaders }));
