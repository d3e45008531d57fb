export { IndicatorScreen as default } from '../../../../features/indicators/indicator-screen';
