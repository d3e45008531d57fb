export { SummaryViewerScreen as default } from '../features/health-summary/summary-viewer-screen';
