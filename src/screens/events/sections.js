export { pickSection } from '../picking/pickSection';
