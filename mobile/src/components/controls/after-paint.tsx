/** A phone lays out off the JavaScript thread, so it gains nothing from mounting a screen in two steps. */
export { Fragment as AfterPaint } from 'react';
