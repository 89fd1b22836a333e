import { createServer } from 'node:http';

import serveHandler from 'serve-handler';

import { PREVIEW_PORT } from './browser';

/** Serves the output of `npm run export:preview`, unless PREVIEW_URL names a running preview. Returns the function that stops it. */
export default async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return () => undefined;
  const server = createServer((request, response) => serveHandler(request, response, { public: 'dev/dist' }));
  await new Promise((resolve) => server.listen(PREVIEW_PORT, '127.0.0.1', resolve));
  return () => void server.close();
}
