export { PhotoStepScreen as default } from '../../../features/home-care/form/photo-step-screen';
