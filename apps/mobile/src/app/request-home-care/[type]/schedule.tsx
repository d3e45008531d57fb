export { ScheduleStepScreen as default } from '../../../features/home-care/form/schedule-step-screen';
