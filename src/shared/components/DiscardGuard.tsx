import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

/** Asks before a screen with unsaved typing is left. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog title={t('common.discard.title')} onCancel={() => setLeaving(undefined)}>
      <Button label={t('common.discard.confirm')} onPress={() => navigation.dispatch(leaving)} />
    </Dialog>
  );
}
