// Serves the exported browser preview as a single-page app, for Playwright.
import { join } from 'node:path';
import express from 'express';

const EXPORT_DIRECTORY = join(__dirname, 'preview/dist');

express()
  .use(express.static(EXPORT_DIRECTORY))
  .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
  .listen(Number(process.env.PORT), '127.0.0.1');
