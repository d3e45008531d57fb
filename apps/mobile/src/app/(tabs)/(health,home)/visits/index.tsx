export { VisitListScreen as default } from '../../../../features/visits/visit-list-screen';
