import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queueDisclaimerAcceptance } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { warn } from '@/shared/warn';

import { StepFrame, type StepProps } from './StepFrame';

export function DisclaimerStep({ onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const accept = (): void => {
    queueDisclaimerAcceptance(accountId).catch(warn('The acceptance was not queued'));
    onDone();
  };
  return (
    <StepFrame
      icon={LifeBuoy}
      title={t('onboarding.disclaimer.title')}
      paragraphs={[t('onboarding.disclaimer.body'), t('onboarding.disclaimer.coverage')]}
    >
      <Button variant="light" label={t('onboarding.disclaimer.accept')} onPress={accept} />
    </StepFrame>
  );
}
