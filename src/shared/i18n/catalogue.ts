export { alarm } from './text/alarm';
export { common } from './text/common';
export { delivery } from './text/delivery';
