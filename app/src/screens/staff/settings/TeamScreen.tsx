import { newTeamMemberSchema, type TeamMember } from '@tuning/core/api/staff';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { SectionCard } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { LinkRow } from '../../../components/LinkRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useTeam } from '../../../hooks/staff/useSettings';
import { useMe } from '../../../hooks/useMe';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { confirm } from '../../../store/confirm';
import { toast, toastError } from '../../../store/toast';

function MemberRow({ member }: { member: TeamMember }): ReactElement {
  const isMe = useMe().id === member.id;
  const name = member.name || member.email;
  const remove = useWrite('DELETE /staff/team/:id', {
    onSuccess: () => toast(t('staff.team.removed')),
    onError: toastError,
  });
  const action = t('staff.team.remove');

  async function ask(): Promise<void> {
    const question = {
      title: t('staff.team.removeQuestion', { name }),
      message: t('staff.team.removeDetail'),
    };
    if (await confirm({ ...question, confirmLabel: action, danger: true }))
      remove.mutate({ params: { id: member.id } });
  }

  return (
    <LinkRow
      variant="row"
      icon={member.registered ? 'user-cog' : 'envelope'}
      title={name}
      subtitle={member.name && member.email}
      trailing={
        <IconButton
          write
          icon="user-minus"
          tone="bad"
          label={t('staff.action', { action, subject: name })}
          onPress={ask}
        />
      }
    >
      {isMe && <Badge tone="info" label={t('staff.team.you')} />}
      {!member.registered && <Badge label={t('staff.team.invited')} />}
    </LinkRow>
  );
}

function AddMember({ onAdded }: { onAdded: () => void }): ReactElement {
  const add = useWrite('POST /staff/team');
  const form = useSchemaForm({
    schema: newTeamMemberSchema,
    fields: { email: input.email() },
    onSubmit: async (body) => {
      await add.mutateAsync({ body });
      toast(t('staff.team.added'));
      onAdded();
    },
  });
  return (
    <SectionCard title={t('staff.team.add')}>
      <Field
        label={t('staff.team.email')}
        hint={t('staff.team.emailHint')}
        onSubmitEditing={form.submit}
        {...form.text('email')}
      />
      <SubmitButton form={form} icon="user-plus" label={t('staff.team.add')} />
    </SectionCard>
  );
}

export function TeamScreen(): ReactElement {
  const query = useTeam();
  // A new key gives an empty form for the next address.
  const [added, setAdded] = useState(0);
  return (
    <Screen title={t('staff.team.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(team) => (
          <Group>
            {team.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </Group>
        )}
      </QueryView>
      <AddMember key={added} onAdded={() => setAdded(added + 1)} />
    </Screen>
  );
}
