export { reads } from '../en/reads';
