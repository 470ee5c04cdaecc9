export { alarm } from './text/alarm';
export { chart } from './text/chart';
export { common } from './text/common';
export { delivery } from './text/delivery';
export { pocket } from './text/pocket';
