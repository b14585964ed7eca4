export * from './config.js';
export * from './docNumber.js';
export * from './gs1/index.js';
export * from './invitation.js';
export * from './limits.js';
export * from './operations.js';
export * from './scanning/index.js';
export * from './stock/index.js';
