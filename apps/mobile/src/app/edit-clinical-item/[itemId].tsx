export { EditItemScreen as default } from '../../features/clinical-lists/form/item-form-screens';
