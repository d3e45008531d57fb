export { DirectoryScreen as default } from '../../../../features/directory/directory-screen';
