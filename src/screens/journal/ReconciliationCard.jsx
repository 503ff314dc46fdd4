import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api/client';
import { Button, OnlineButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { flashError } from '../../components/Flashes';
import { Icon, IconCircle } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';

// Checking years of books takes longer than any other request may.
const CHECK_TIMEOUT_MS = 300_000;

const Check = ({ name, ok, expected, actual }) => (
  <Row align="flex-start">
    <Icon name={ok ? 'check' : 'alert-circle-outline'} tone={ok ? 'success' : 'danger'} size={18} />
    <Text size={14} grow tone={ok ? 'text' : 'danger'}>
      {ok ? name : `${name}: expected ${expected}, found ${actual}`}
    </Text>
  </Row>
);

function verdictOf({ data, error }) {
  if (!data)
    return { tone: 'muted', icon: 'scale-balance', title: error ? 'Not checked yet' : 'Checking the books…' };
  return data.ok
    ? { tone: 'success', icon: 'check-decagram-outline', title: 'Stock and journal agree' }
    : { tone: 'danger', icon: 'alert-decagram-outline', title: 'The books do not agree' };
}

/** The latest reconciliation, and a way to run it again. */
export function ReconciliationCard() {
  const format = useFormat();
  const read = useRead('/reports/reconciliation', { latest: true });
  const [open, setOpen] = useState(false);
  const check = useMutation({
    mutationFn: () => api.get('/reports/reconciliation', { timeout: CHECK_TIMEOUT_MS }),
    onSuccess: () => read.refetch(),
    onError: flashError,
  });
  const { tone, icon, title } = verdictOf(read);
  return (
    <Card>
      <Row gap="m">
        <IconCircle name={icon} tone={tone} />
        <Stack grow>
          <Text bold>{title}</Text>
          <Text size={14} tone="muted">
            {read.data ? `Checked ${format.dateTime(read.data.checkedAt)}` : read.error?.message}
          </Text>
        </Stack>
      </Row>
      {read.data?.checks.map((result) => (open || !result.ok) && <Check key={result.name} {...result} />)}
      <Row wrap>
        <Button
          grow
          kind="plain"
          label={open ? 'Hide checks' : 'Show checks'}
          disabled={!read.data}
          onPress={() => setOpen(!open)}
        />
        <OnlineButton
          grow
          label="Check again"
          offlineLabel="Connect to check"
          busy={check.isPending}
          onPress={check.mutate}
        />
      </Row>
    </Card>
  );
}
