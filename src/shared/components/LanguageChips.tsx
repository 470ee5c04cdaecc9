import type { Language } from '@domain/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n/useLanguage';

import { Chips } from './Chips';

/** Each in its own tongue, so that it can be found from any other. */
const NAMES = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
  { value: 'pt', label: 'Português' },
] as const;

interface Props {
  onChange: (language: Language) => void;
  hideLabel?: boolean;
}

export function LanguageChips(props: Props): ReactElement {
  const { t } = useTranslation();
  return <Chips label={t('common.language')} options={NAMES} value={useLanguage()} {...props} />;
}
