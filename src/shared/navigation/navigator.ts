import { createNavigationContainerRef } from '@react-navigation/native';

import type { Routes } from './routes';

/** For code that opens a screen from outside one, as a tapped notification does. */
export const navigator = createNavigationContainerRef<Routes>();
