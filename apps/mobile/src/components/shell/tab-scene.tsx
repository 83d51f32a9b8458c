/** A phone detaches the tabs that are not in view; see the web twin. */
export { Fragment as TabScene } from 'react';
