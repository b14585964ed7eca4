import { readFileSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { SetupError } from '../errors.js';

export const LOOPBACK_HOST = '127.0.0.1';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const isLoopback = host =>
  host === 'localhost' ||
  (isIP(host) !== 0 && LOOPBACK.check(host, `ipv${isIP(host)}`));

/** Passwords and tokens never cross a network in the clear. */
export function hostFor({ host, tlsCert, behindProxy }) {
  if (host && !isLoopback(host) && !tlsCert && !behindProxy) {
    throw new SetupError(
      `Listening on ${host} needs HTTPS. Give --tls-cert and --tls-key, or --behind-proxy if a proxy ends TLS.`,
    );
  }
  return host || (tlsCert ? '0.0.0.0' : LOOPBACK_HOST);
}

export function certificateFor({ tlsCert, tlsKey }) {
  if (!tlsCert && !tlsKey) {
    return undefined;
  }
  if (!tlsCert || !tlsKey) {
    throw new SetupError('Give both --tls-cert and --tls-key.');
  }
  try {
    const pair = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new SetupError(`The certificate cannot be used: ${error.message}`);
  }
}

export function publicUrlFor({ publicUrl }) {
  if (!publicUrl) {
    return undefined;
  }
  const url = URL.canParse(publicUrl) && new URL(publicUrl);
  const isSafe =
    url &&
    (url.protocol === 'https:' ||
      (url.protocol === 'http:' &&
        isLoopback(url.hostname.replace(/[[\]]/g, ''))));
  if (!isSafe || url.href !== `${url.origin}/`) {
    throw new SetupError(
      'The public URL must be an HTTPS address with no path, such as https://track.example.com.',
    );
  }
  return url.origin;
}
