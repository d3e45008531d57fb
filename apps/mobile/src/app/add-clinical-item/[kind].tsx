export { AddItemScreen as default } from '../../features/clinical-lists/form/item-form-screens';
