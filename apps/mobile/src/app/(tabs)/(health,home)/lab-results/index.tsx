export { LabReportListScreen as default } from '../../../../features/lab-results/lab-report-list-screen';
