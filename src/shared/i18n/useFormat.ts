import { useTranslation } from 'react-i18next';

import { createFormat, type Format } from './format';
import { useLanguage } from './useLanguage';

export function useFormat(): Format {
  return createFormat(useTranslation().t, useLanguage());
}
