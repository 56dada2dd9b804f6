export { BackButton, LargeHeader, StackHeader } from './headers';
export { MonthList } from './MonthList';
export { type QueryLike, QueryState } from './QueryState';
export { Screen } from './Screen';
export { ScreenList } from './ScreenList';
export { UiProvider } from './UiProvider';
