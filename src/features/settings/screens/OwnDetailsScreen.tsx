import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/account';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';

import { ProfileForm } from '../components/ProfileForm';

export function OwnDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: profile, error, refetch } = useProfile();
  return (
    <Page title={t('settings.profile.title')}>
      {profile ? (
        <ProfileForm profile={profile} />
      ) : error ? (
        <Problem error={error} onRetry={refetch} />
      ) : (
        <LoadingCards />
      )}
    </Page>
  );
}
