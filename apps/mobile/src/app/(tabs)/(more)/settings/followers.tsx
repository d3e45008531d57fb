export { AccessGrantsScreen as default } from '../../../../features/access-grants/access-grants-screen';
