import { TRIAL_DAYS, trialDaysLeft } from '@domain/entitlement';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { useNow } from '@/shared/hooks/useNow';

import { StepFrame, type StepProps } from './StepFrame';

export function TrialStep({ onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const now = useNow(60_000);
  const count = profile ? trialDaysLeft(profile, now) : TRIAL_DAYS;
  return (
    <StepFrame
      icon={Sailboat}
      title={t('onboarding.trial.title', { count })}
      paragraphs={[t('onboarding.trial.body'), t('onboarding.trial.more')]}
    >
      <Button variant="light" label={t('onboarding.trial.start')} onPress={onDone} />
    </StepFrame>
  );
}
