import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { notifications } from '@/shared/device/notifications';
import { palette } from '@/shared/theme';
import { askForLocation } from '@/store/usePositionStore';

import { StepFrame, type StepProps } from './StepFrame';

const PERMISSIONS = {
  location: { icon: LocateFixed, ask: (): Promise<unknown> => askForLocation('always') },
  notifications: { icon: BellRing, ask: (): Promise<unknown> => notifications.ask() },
};

interface Props extends StepProps {
  permission: keyof typeof PERMISSIONS;
}

export function PermissionStep({ permission, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, ask } = PERMISSIONS[permission];
  const request = useMutation({ mutationFn: ask });
  return (
    <StepFrame
      icon={icon}
      title={t(`onboarding.${permission}.title`)}
      paragraphs={[t(`onboarding.${permission}.body`), t(`onboarding.${permission}.more`)]}
    >
      <Button
        variant="light"
        label={t(`onboarding.${permission}.allow`)}
        busy={request.isPending}
        onPress={() => request.mutate(undefined, { onSettled: onDone })}
      />
      <Button variant="link" color={palette.mist} label={t('onboarding.later')} onPress={onDone} />
    </StepFrame>
  );
}
