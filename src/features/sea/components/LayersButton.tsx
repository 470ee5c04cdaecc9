import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';
import { Sheet } from '@/shared/components/Sheet';

import { LayerChoices } from './LayerChoices';

export function LayersButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton floating icon={Layers} label={t('sea.title')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('sea.title')} onClose={() => setOpen(false)}>
          <LayerChoices />
        </Sheet>
      )}
    </>
  );
}
