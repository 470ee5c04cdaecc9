import { FORECAST_LAYERS } from '@domain/sea-layers';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEntitlement } from '@/features/account';
import { CheckRow } from '@/shared/components/CheckRow';
import { Chips } from '@/shared/components/Chips';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { UpgradePrompt } from '@/shared/components/UpgradePrompt';
import { palette } from '@/shared/theme';

import { useLayerChoice } from '../hooks/useLayerChoice';

export function LayerChoices(): ReactElement {
  const { t } = useTranslation();
  const { limits, known } = useEntitlement();
  const [choice, choose] = useLayerChoice();
  const depthRow = { title: t('sea.depthToggle'), detail: t('sea.notForNavigation') };
  return (
    <>
      <Chips
        hideLabel
        label={t('sea.title')}
        options={(['none', ...FORECAST_LAYERS] as const).map((value) => ({
          value,
          label: t(`sea.layers.${value}`),
        }))}
        value={choice.layer ?? 'none'}
        onChange={(layer) => choose({ layer: layer === 'none' ? null : layer })}
      />
      {known && !limits.depth ? (
        <View>
          <View accessible role="checkbox" aria-checked={false} aria-disabled>
            <Row {...depthRow} icon={Lock} iconColor={palette.muted} />
          </View>
          <UpgradePrompt message={t('errors.depth_not_in_plan')} />
        </View>
      ) : (
        <CheckRow {...depthRow} checked={choice.depth} onChange={(depth) => choose({ depth })} />
      )}
      <Text variant="caption">{t('sea.hint')}</Text>
    </>
  );
}
