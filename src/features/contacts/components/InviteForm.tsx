import { type Contact, inviteFormSchema } from '@domain/contacts';
import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmailField } from '@/shared/components/EmailField';
import { Problem } from '@/shared/components/Problem';

import { useInvite } from '../hooks/useContacts';

interface Props {
  onInvited?: (contact: Contact) => void;
}

export function InviteForm({ onInvited }: Props): ReactElement {
  const { t } = useTranslation();
  const invite = useInvite();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) =>
    invite.mutate(email, {
      onSuccess: ({ contacts }) => {
        reset();
        const invited = contacts.find((contact) => contact.email === email);
        if (invited) onInvited?.(invited);
      },
    }),
  );
  return (
    <>
      <EmailField control={control} name="email" label={t('contacts.email')} onSubmitEditing={submit} />
      <Problem error={invite.error} />
      <Button
        variant="outline"
        icon={UserPlus}
        label={t('contacts.invite')}
        busy={invite.isPending}
        onPress={submit}
      />
    </>
  );
}
