import { useTranslation } from 'react-i18next';

import type { Wording } from './progress-words';
import { useFormat } from './useFormat';

export function useWording(): Wording {
  return { t: useTranslation().t, format: useFormat() };
}
