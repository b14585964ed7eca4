export { default } from './SpreadsheetImport.js';
