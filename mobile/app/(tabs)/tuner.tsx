export { TunerScreen as default } from '@/features/tuner/TunerScreen';
