import type { ChannelDelivery } from '@domain/delivery';
import type { DriftShare } from '@domain/drift-share';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { useFormat } from '@/shared/i18n/useFormat';
import { space } from '@/shared/theme';

import { useIncidentWords } from '../hooks/useIncidentWords';
import { useResendShare, useShares } from '../hooks/useShares';
import { ExpandableRowGroup } from './ExpandableRowGroup';
import { ToldRow } from './ToldRow';

/** Sending again cannot give someone a phone. */
function isStuck(channel: ChannelDelivery | null): boolean {
  if (!channel || channel.state === 'sent' || channel.problem === 'no_device') return false;
  return channel.state !== 'queued' || channel.problem !== null;
}

function needsResend({ delivery }: DriftShare): boolean {
  return isStuck(delivery.mail) || isStuck(delivery.push);
}

function ShareRow({ share }: { share: DriftShare }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();
  const resend = useResendShare(share);
  const { name, email, delivery, operator_name, shared_at } = share;
  return (
    <ToldRow
      title={name ?? email}
      delivery={delivery}
      lines={[name && email, format.line(words.operator(operator_name), format.when(shared_at))]}
    >
      <Problem error={resend.error} />
      {needsResend(share) && (
        <Button
          variant="outline"
          icon={RotateCcw}
          label={t('rescueDrift.resend')}
          busy={resend.isPending}
          style={styles.resend}
          onPress={() => resend.mutate()}
        />
      )}
    </ToldRow>
  );
}

/** Those whom it has not reached come first. */
export function ShareStates({ driftId }: { driftId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useShares(driftId);
  return (
    <>
      {error ? <Problem error={error} onRetry={() => void refetch()} /> : !data && <LoadingCards count={1} />}
      {data?.length === 0 && <Notice tone="navy" message={t('rescueDrift.notShared')} />}
      {data && data.length > 0 && (
        <ExpandableRowGroup title={t('rescueDrift.sharedWith')}>
          {[...data]
            .sort((a, b) => Number(needsResend(b)) - Number(needsResend(a)))
            .map((share) => (
              <ShareRow key={share.id} share={share} />
            ))}
        </ExpandableRowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ resend: { marginTop: space.sm } });
