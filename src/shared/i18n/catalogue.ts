export { common } from './text/common';
