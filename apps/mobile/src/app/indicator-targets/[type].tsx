export { TargetScreen as default } from '../../features/indicators/target-screen';
