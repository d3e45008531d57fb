export { LabReportScreen as default } from '../../../../features/lab-results/lab-report-screen';
