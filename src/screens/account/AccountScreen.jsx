import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { capitalized, dotted } from '../../../domain/words';
import { signOut } from '../../api/account';
import { refreshProfile } from '../../api/client';
import { renewTokens } from '../../api/tokens';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/list/ListRow';
import { Screen } from '../../components/Screen';
import { useLeaving } from '../../hooks/useLeaving';
import { useSession } from '../../stores/session';
import { PasskeysCard } from './PasskeysCard';

function CompanyRow({ company: { id, name, role, currency }, isCurrent, leave }) {
  const switching = useMutation({ mutationFn: () => renewTokens(id) });
  const row = { title: name, subtitle: dotted(capitalized(role), currency) };
  if (isCurrent) return <ListRow {...row} status="current" />;
  return (
    <ListRow
      {...row}
      figure={switching.isPending ? 'Switching…' : 'Switch'}
      figureTone="action"
      accessibilityLabel={`Switch to ${name}`}
      onPress={() => leave('Switch company', switching.mutateAsync)}
    />
  );
}

export function AccountScreen({ navigation }) {
  const { user, company: current, companies } = useSession();
  const { leave, sheet } = useLeaving();
  useEffect(refreshProfile, []);
  return (
    <Screen title="Account" subtitle={user.email}>
      <Card title="Companies">
        <Stack>
          {companies.map((company) => (
            <CompanyRow
              key={company.id}
              company={company}
              leave={leave}
              isCurrent={company.id === current.id}
            />
          ))}
        </Stack>
        <Button icon="plus" label="Start another company" onPress={() => navigation.push('companies/form')} />
      </Card>
      <PasskeysCard />
      <Button tone="danger" icon="logout" label="Sign out" onPress={() => leave('Sign out', signOut)} />
      {sheet}
    </Screen>
  );
}
