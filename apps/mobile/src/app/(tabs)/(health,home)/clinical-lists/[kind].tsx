export { ClinicalListScreen as default } from '../../../../features/clinical-lists/clinical-list-screen';
