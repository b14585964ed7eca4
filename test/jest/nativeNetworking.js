import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, Platform } from 'react-native';
import { system } from './system.js';

const { fetch, FormData: NodeFormData, Blob: NodeBlob } = global;

/** As both platforms do, it writes the boundary and reads each file itself. */
async function formFrom(parts, headers) {
  const contentType = headers.get('content-type') ?? 'multipart/form-data';
  if (!contentType.startsWith('multipart/')) {
    throw new Error('Android takes form data only under a multipart type');
  }
  headers.delete('content-type');
  const form = new NodeFormData();
  for (const { fieldName, uri, name, type } of parts) {
    const bytes = await readFile(fileURLToPath(uri));
    form.append(fieldName, new NodeBlob([bytes], { type }), name);
  }
  return form;
}

async function send(id, { method, url, headers: given, data }) {
  const emit = (name, ...values) =>
    DeviceEventEmitter.emit(name, [id, ...values]);
  try {
    if (!system.network.isConnected) {
      throw new Error('The network is unreachable');
    }
    const headers = new Headers(given);
    const body = data.formData
      ? await formFrom(data.formData, headers)
      : data.string;
    const reply = await fetch(url, { method, headers, body });
    const text = await reply.text();
    const replyHeaders = Object.fromEntries(reply.headers);
    emit('didReceiveNetworkResponse', reply.status, replyHeaders, url);
    emit('didReceiveNetworkData', text);
    emit('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  }
}

let lastId = 0;

/** Stands in for the native side of React Native's XMLHttpRequest. */
export const nativeNetworking = Platform.select({
  android: {
    sendRequest: (method, url, id, headers, data) =>
      setImmediate(send, id, { method, url, headers, data }),
  },
  ios: {
    sendRequest(request, onId) {
      onId(++lastId);
      setImmediate(send, lastId, request);
    },
  },
});
