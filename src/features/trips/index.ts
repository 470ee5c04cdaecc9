export { startTrips } from './service';
