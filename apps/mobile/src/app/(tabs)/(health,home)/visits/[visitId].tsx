export { VisitScreen as default } from '../../../../features/visits/visit-screen';
