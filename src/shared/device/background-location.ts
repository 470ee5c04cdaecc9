import { location } from './location';
import { shareLocation } from './location-sharing';

export const backgroundLocation = shareLocation(location);
