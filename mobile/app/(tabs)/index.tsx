export { AnalyzeScreen as default } from '@/features/analyze/AnalyzeScreen';
