export { IndicatorGridScreen as default } from '../../../../features/indicators/indicator-grid-screen';
