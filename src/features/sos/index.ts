export { sos, startSos } from './service';
