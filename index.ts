import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { registerBackgroundWork } from '@/app/background';
import { restoreLanguage } from '@/shared/i18n/shown-language';

void restoreLanguage();
registerBackgroundWork();
registerRootComponent(App);
