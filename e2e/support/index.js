export { openBrowser } from './browser.js';
export { eventually } from './eventually.js';
export { openPhone, SCREENS } from './phone.js';
export { sct, startDemo } from './server.js';
export { openCompany } from './company.js';
export * from './goods.js';
export { operatorOf, PIN } from './operator/index.js';
export { say } from './words.js';
