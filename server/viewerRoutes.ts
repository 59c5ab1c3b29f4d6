import { Hono } from 'hono';
import { etag } from 'hono/etag';
import { getMimeType } from 'hono/utils/mime';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';

const VIEWER_FOLDER = join(__dirname, 'viewer');
/** The legacy build also runs in the older browsers that clinics keep. */
const PDF_JS = ['pdf.min.mjs', 'pdf.worker.min.mjs'].map((name) =>
  require.resolve(`pdfjs-dist/legacy/build/${name}`),
);

const ID_AND_KEY_LENGTH = 96;

const VIEWER_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "img-src 'self' blob:",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Robots-Tag': 'noindex',
  'Cache-Control': 'no-cache',
  Vary: 'Accept-Encoding',
};

function serveFile(routes: Hono, file: string): void {
  const name = basename(file);
  const path = name === 'index.html' ? '/' : `/${name}`;
  const plain = new Uint8Array(readFileSync(file));
  const zipped = new Uint8Array(gzipSync(plain));
  const headers = {
    ...VIEWER_HEADERS,
    'Content-Type': getMimeType(name) ?? 'application/octet-stream',
    ETag: `W/"${createHash('sha256').update(plain).digest('base64url')}"`,
  };
  routes.get(path, etag(), (c) =>
    c.req.header('Accept-Encoding')?.includes('gzip')
      ? c.body(zipped, 200, { ...headers, 'Content-Encoding': 'gzip' })
      : c.body(plain, 200, headers),
  );
}

export function createViewerRoutes(): Hono {
  const routes = new Hono();
  const ownFiles = readdirSync(VIEWER_FOLDER).map((name) => join(VIEWER_FOLDER, name));
  for (const file of [...ownFiles, ...PDF_JS]) serveFile(routes, file);

  // Some mail clients turn a link's # into %23.
  routes.get(`/:fragment{%23[0-9a-fA-F]{${ID_AND_KEY_LENGTH}}.*}`, (c) =>
    c.redirect(`./#${c.req.path.slice('/%23'.length).slice(0, ID_AND_KEY_LENGTH)}`),
  );
  return routes;
}
