import { execFile, spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { eventually } from '../../support/index.js';

const SAMPLE = new URL('../../../docs/samples/nginx.conf', import.meta.url);
const TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Writes cert.pem and key.pem, and gives the hash by which Chromium can trust them. */
async function makeCertificate(folder) {
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=DNS:localhost -keyout key.pem -out cert.pem';
  await promisify(execFile)('openssl', request.split(' '), { cwd: folder });
  const { publicKey } = new X509Certificate(
    await readFile(path.join(folder, 'cert.pem')),
  );
  return createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
}

async function configFor(folder, port, upstream) {
  const site = (await readFile(SAMPLE, 'utf8'))
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\/etc\/sct|\/var\/log\/nginx/g, folder)
    .replace(/proxy_pass .*;/, `proxy_pass ${upstream};`);
  const temps = TEMP_PATHS.map(name => `${name}_temp_path ${name};`).join('');
  return `daemon off; pid nginx.pid; events {} http { access_log off; ${temps}\n${site} }`;
}

/** nginx on loopback with the manual's configuration, in front of `upstream`. */
export async function startNginx(upstream) {
  const folder = await mkdtemp(path.join(tmpdir(), 'sct-nginx-'));
  // Started by root, its workers run as nobody.
  await chmod(folder, 0o711);
  const keyHash = await makeCertificate(folder);
  const port = await freePort();
  await writeFile(
    path.join(folder, 'nginx.conf'),
    await configFor(folder, port, upstream),
  );
  const child = spawn(
    'nginx',
    ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'],
    { stdio: 'inherit' },
  );
  await once(child, 'spawn');
  const ended = once(child, 'exit');
  await eventually(() => once(connect(port, '127.0.0.1').end(), 'connect'));
  return {
    url: `https://localhost:${port}`,
    browser: { args: [`--ignore-certificate-errors-spki-list=${keyHash}`] },
    accessLog: () => readFile(path.join(folder, 'sct.log'), 'utf8'),
    async close() {
      child.kill();
      await ended;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
