export { alarm } from './text/alarm';
export { centres } from './text/centres';
export { chart } from './text/chart';
export { common } from './text/common';
export { coordinates } from './text/coordinates';
export { delivery } from './text/delivery';
export { pocket } from './text/pocket';
