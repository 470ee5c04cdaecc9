import { type Recipient, SHARE_LIMITS } from '@domain/drift-share';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '@/shared/components/CheckRow';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Problem } from '@/shared/components/Problem';
import { RowGroup } from '@/shared/components/RowGroup';
import { TextField } from '@/shared/components/TextField';
import { useFormat } from '@/shared/i18n/useFormat';

import { deskActions, useDesk } from '../hooks/useDesk';
import { useFoundRecipients, useOfferedRecipients } from '../hooks/useShares';

const SHORTEST_SEARCH = 2;

interface Props {
  incidentId: string | null;
  chosen: string[];
  onChange: (ids: string[]) => void;
}

export function RecipientPicker({ incidentId, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useForm({ defaultValues: { search: '' } });
  const search = useWatch({ control, name: 'search' }).trim();
  const offer = useOfferedRecipients(incidentId);
  const matches = useFoundRecipients(search.length >= SHORTEST_SEARCH ? search : null);
  const known = useDesk(({ recipients }) => recipients);

  const offered = offer.data ?? [];
  const found = (matches.data ?? []).filter(({ id }) => !offered.some((person) => person.id === id));
  // Whoever is chosen stays in sight when the search moves on.
  const listed = new Set([...offered, ...found].map(({ id }) => id));
  const others = chosen.filter((id) => !listed.has(id)).map((id) => known[id]);

  function tick(people: Recipient[], checked: boolean): void {
    const ids = people.map(({ id }) => id);
    deskActions.rememberRecipients(people);
    onChange([...chosen.filter((id) => !ids.includes(id)), ...(checked ? ids : [])]);
  }

  function row(person: Recipient): ReactElement {
    const { id, name, email, vessel_name, relation } = person;
    const part = format.line(relation && t(`rescueDrift.relation.${relation}`), vessel_name);
    return (
      <CheckRow
        key={id}
        title={name ?? email}
        detail={`${part}\n${name === null ? t('incident.noAccount') : email}`.trim()}
        checked={chosen.includes(id)}
        onChange={(checked) => tick([person], checked)}
      />
    );
  }

  let hint = t('rescueDrift.search.hint');
  if (matches.data?.length === 0) hint = t('rescueDrift.search.nobody');
  else if (matches.data?.length === SHARE_LIMITS.found) hint = t('rescueDrift.search.many');
  else if (matches.data && found.length === 0) hint = t('rescueDrift.search.above');

  return (
    <>
      {offer.isLoading && <LoadingCards count={1} />}
      <Problem error={offer.error} onRetry={() => void offer.refetch()} />
      {offered.length > 0 && (
        <RowGroup title={t('rescueDrift.offered')}>
          {offered.length > 1 && (
            <CheckRow
              title={t('rescueDrift.everyone')}
              checked={offered.every(({ id }) => chosen.includes(id))}
              onChange={(checked) => tick(offered, checked)}
            />
          )}
          {offered.map(row)}
        </RowGroup>
      )}
      <TextField
        control={control}
        name="search"
        label={t('rescueDrift.search.label')}
        hint={hint}
        inputMode="search"
        autoComplete="off"
      />
      <Problem error={matches.error} onRetry={() => void matches.refetch()} />
      {found.length > 0 && <RowGroup>{found.map(row)}</RowGroup>}
      {others.length > 0 && <RowGroup title={t('rescueDrift.alsoChosen')}>{others.map(row)}</RowGroup>}
    </>
  );
}
