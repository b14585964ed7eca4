import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { certificateFor, hostFor, publicUrlFor } from './listening.js';

test('a host beyond loopback needs a certificate or a proxy', () => {
  assert.equal(hostFor({}), '127.0.0.1');
  assert.equal(hostFor({ behindProxy: true }), '127.0.0.1');
  assert.equal(hostFor({ tlsCert: 'a.pem' }), '0.0.0.0');
  for (const host of ['localhost', '127.0.0.2', '::1']) {
    assert.equal(hostFor({ host }), host);
  }
  for (const host of ['0.0.0.0', '::', '192.0.2.1', '127.example.com']) {
    assert.throws(() => hostFor({ host }), /needs HTTPS/);
    assert.equal(hostFor({ host, behindProxy: true }), host);
  }
});

test('a certificate comes with its key, and both must be readable PEM', () => {
  const file = fileURLToPath(import.meta.url);
  assert.equal(certificateFor({}), undefined);
  assert.throws(() => certificateFor({ tlsCert: file }), /both/);
  for (const tlsKey of [file, `${file}.absent`]) {
    assert.throws(
      () => certificateFor({ tlsCert: file, tlsKey }),
      /cannot be used/,
    );
  }
});

test('the public URL is an HTTPS origin, or loopback', () => {
  for (const origin of ['https://example.com:8443', 'http://localhost:8080']) {
    assert.equal(publicUrlFor({ publicUrl: `${origin}/` }), origin);
  }
  for (const publicUrl of [
    'example.com',
    'http://example.com',
    'https://example.com/sct',
    'https://a:b@example.com',
  ]) {
    assert.throws(() => publicUrlFor({ publicUrl }), /HTTPS address/);
  }
});
