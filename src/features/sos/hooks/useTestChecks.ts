import { useNavigation } from '@react-navigation/native';

import { usePushProblem } from '@/features/inbox';
import { useExplain } from '@/shared/i18n/useExplain';
import { useWording } from '@/shared/i18n/useWording';
import type { OwnAlert } from '@/store/own-alert';
import { allowLocation, useLocationAccess } from '@/store/usePositionStore';

import { sos } from '../service';
import {
  batteryCheck,
  type Check,
  contactChecks,
  locationCheck,
  ownPushCheck,
  positionCheck,
  shoreChecks,
} from '../test-checks';
import { useAlertStatus } from './useAlertStatus';
import { useHeadline } from './useHeadline';
import { usePushArrival } from './usePushArrival';

/** What really happened to a test, link by link, with a remedy for what the user can mend. */
export function useTestChecks(test: OwnAlert): Check[] {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const explain = useExplain();
  const { message } = useHeadline()(test);
  const { data: status, error } = useAlertStatus(test);
  const arrived = usePushArrival(test.id);
  const pushProblem = usePushProblem();
  const access = useLocationAccess();

  const mendedBy = (check: Check, onPress?: () => void, label = t('testSos.fix')): Check =>
    check.verdict === 'problem' && onPress ? { ...check, remedy: { label, onPress } } : check;

  function server(): Check {
    const title = t('testSos.server.name');
    if (test.sentAt === null) {
      const verdict = test.refusal ? 'problem' : 'waiting';
      return mendedBy({ title, verdict, detail: message }, () => sos.retry(test.id), t('common.retry'));
    }
    const took = test.sentAt - test.raisedAt;
    const duration =
      took < 10_000 ? `${format.number(Math.max(0.1, took / 1000), 1)} s` : format.duration(took);
    return { title, verdict: 'passed', detail: t('testSos.server.answered', { duration }) };
  }

  const phone =
    pushProblem && (pushProblem.certain || !arrived)
      ? mendedBy(
          { title: t('testSos.phone.name'), verdict: 'problem', detail: pushProblem.message },
          pushProblem.remedy?.onPress,
        )
      : ownPushCheck(wording, status, arrived);

  const deliveries: Check[] = status
    ? [
        ...contactChecks(wording, status).map((check) =>
          mendedBy(check, () => navigation.navigate('Contacts')),
        ),
        ...shoreChecks(wording, status),
      ]
    : [
        {
          title: t('testSos.results.name'),
          verdict: 'waiting',
          detail: error ? explain(error) : t('testSos.results.loading'),
        },
      ];

  return [
    positionCheck(wording, test, status),
    batteryCheck(wording, test),
    server(),
    phone,
    ...deliveries,
    ...(access ? [mendedBy(locationCheck(wording, access), () => allowLocation(access, 'always'))] : []),
  ];
}
