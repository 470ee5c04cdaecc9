import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProfile } from '@/features/account';
import { Card } from '@/shared/components/Card';
import { Chips } from '@/shared/components/Chips';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { createFormat } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { palette, space } from '@/shared/theme';
import { useSosStore } from '@/store/useSosStore';

import { useBestFix } from '../hooks/useBestFix';
import { maydayScript } from '../mayday-script';

export function MaydayScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const ownLanguage = useLanguage();
  const [language, setLanguage] = useState(ownLanguage);
  const emergency = useSosStore((state) => state.emergency);
  const fix = useBestFix(emergency?.fix ?? null);
  const vesselName = useProfile().data?.vessel_name ?? null;

  const say = i18n.getFixedT(language);
  const lines = maydayScript(
    { t: say, format: createFormat(say, language) },
    { vesselName, fix, aboard: emergency?.aboard ?? null },
  );

  return (
    <Page title={t('mayday.title')}>
      <Text color={palette.muted}>{t('mayday.before')}</Text>
      <Card style={styles.script}>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="heading"
            color={line.includes('[') ? palette.ochre : undefined}
            style={styles.line}
          >
            {line}
          </Text>
        ))}
      </Card>
      <Text color={palette.muted}>{t('mayday.after')}</Text>
      {ownLanguage !== 'en' && (
        <Chips
          label={t('mayday.readIn')}
          options={([ownLanguage, 'en'] as const).map((lng) => ({
            value: lng,
            label: t('mayday.ownLanguage', { lng }),
          }))}
          value={language}
          onChange={setLanguage}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  script: { gap: space.md },
  line: { fontSize: 19, lineHeight: 26 },
});
