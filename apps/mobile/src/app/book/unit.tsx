export { UnitStepScreen as default } from '../../features/booking/unit-step-screen';
