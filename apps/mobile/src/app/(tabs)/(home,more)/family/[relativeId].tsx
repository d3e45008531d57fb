export { RelativeScreen as default } from '../../../../features/family/relative-screen';
