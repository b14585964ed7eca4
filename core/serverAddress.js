const ADDRESS =
  /^(?:(https?):\/\/)?((?:\[[\da-f:]+\]|[a-z\d][a-z\d.-]*)(?::\d{1,5})?)(\/[\w./~-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/i;

export const isLoopback = host => LOOPBACK.test(host);

/**
 * `{ url, host }`, or `{ problem }`: 'server_invalid' or 'server_insecure'.
 * React Native's URL is too loose to say where a password would go.
 */
export function readServerAddress(text, { allowHttp }) {
  const match = ADDRESS.exec(text.trim());
  if (!match) {
    return { problem: 'server_invalid' };
  }
  const [, typedScheme = 'https', host, path = ''] = match;
  const scheme = typedScheme.toLowerCase();
  if (scheme === 'http' && !allowHttp && !isLoopback(host)) {
    return { problem: 'server_insecure' };
  }
  // People paste the address of the app's page or the console's.
  const root = path.replace(/(\/(app|admin))?\/*$/, '');
  return { url: `${scheme}://${host.toLowerCase()}${root}`, host };
}
