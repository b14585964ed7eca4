export { openBrowser } from './browser.js';
export { eventually } from './eventually.js';
export { openPhone } from './phone.js';
export { sct, startDemo } from './server.js';
