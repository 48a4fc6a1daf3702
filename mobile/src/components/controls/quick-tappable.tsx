// A phone already presses as the finger lifts.
export { Tappable as QuickTappable } from './tappable';
