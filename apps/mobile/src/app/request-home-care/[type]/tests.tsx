export { TestsStepScreen as default } from '../../../features/home-care/form/tests-step-screen';
