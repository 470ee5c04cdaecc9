import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { registerBackgroundWork } from '@/app/background';

registerBackgroundWork();
registerRootComponent(App);
