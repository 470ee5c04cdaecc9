import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/RowGroup';

const COLLAPSED_ROW_COUNT = 6;

interface Props {
  title: string;
  children: ReactElement[];
}

/** A `RowGroup` that shows only its first `COLLAPSED_ROW_COUNT` rows until it is expanded. */
export function ExpandableRowGroup({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? children : children.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = children.length - visibleRows.length;
  return (
    <RowGroup title={title}>
      {visibleRows}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('desk.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
