export { AddRelativeScreen as default } from '../features/family/add-relative-screen';
