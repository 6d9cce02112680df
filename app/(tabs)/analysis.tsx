export { AnalysisScreen as default } from '@/components/analysis/analysis-screen';
