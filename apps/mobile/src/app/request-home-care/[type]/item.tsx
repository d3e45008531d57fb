export { ItemStepScreen as default } from '../../../features/home-care/form/item-step-screen';
