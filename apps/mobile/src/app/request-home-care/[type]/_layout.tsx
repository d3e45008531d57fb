export { RequestFormLayout as default } from '../../../features/home-care/form/request-form-layout';
