import { failure } from '../../core/index.js';

/** The same methods, whose failures have the code 'storage' unless they name a cause. */
export const namingStorageErrors = methods =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args) =>
        method(...args).catch(error => {
          throw typeof error.code === 'string'
            ? error
            : failure('storage', error.message);
        }),
    ]),
  );
