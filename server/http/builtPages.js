import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import files from '@fastify/static';

const BUILT_PAGES = fileURLToPath(new URL('../../dist', import.meta.url));

const PAGES = ['app', 'admin'];

export default async function builtPages(app, { pagesDir = BUILT_PAGES }) {
  for (const page of PAGES) {
    await app.register(files, {
      root: join(resolve(pagesDir), page),
      prefix: `/${page}`,
      redirect: true,
      dotfiles: 'ignore',
      decorateReply: false,
    });
  }
  app.get('/', { schema: { hide: true } }, (request, reply) =>
    reply.redirect('/app/'),
  );
}
