export { LabTrendScreen as default } from '../../../../../features/lab-results/lab-trend-screen';
