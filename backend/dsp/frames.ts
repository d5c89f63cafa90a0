export { SAMPLE_RATE } from './detector';
