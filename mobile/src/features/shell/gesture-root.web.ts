// A browser needs none, which keeps the library out of the first load.
export { Fragment as GestureRoot } from 'react';
