// A browser needs no gesture or keyboard provider, which keeps both libraries out of the first download.
export { Fragment as DeviceRoot } from 'react';
