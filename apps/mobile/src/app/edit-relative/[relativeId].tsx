export { EditRelativeScreen as default } from '../../features/family/edit-relative-screen';
