export { SERVER_ADDRESS as DEFAULT_SERVER } from '../config/index.js';
