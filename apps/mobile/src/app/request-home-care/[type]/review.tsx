export { ReviewStepScreen as default } from '../../../features/home-care/form/review-step-screen';
