export type { ChartDatum } from './chartGeometry';
export { Sparkline } from './Sparkline';
export { CHART_HEIGHT, TimeSeriesChart } from './TimeSeriesChart';
