import { createServer } from 'node:http';

import serveHandler from 'serve-handler';

import { PREVIEW_PORT } from './browser';

createServer((request, response) => serveHandler(request, response, { public: 'dev/dist' })).listen(
  PREVIEW_PORT,
  '127.0.0.1',
);
