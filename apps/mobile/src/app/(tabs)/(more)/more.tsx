export { MoreMenuScreen as default } from '../../../features/shell/more-menu-screen';
