export { ClinicalItemScreen as default } from '../../../../features/clinical-lists/clinical-item-screen';
