import { memberSchema } from '../../../domain/company';
import { mayGiveRole, ROLES } from '../../../domain/roles';
import { capitalized } from '../../../domain/words';
import { Card } from '../../components/Card';
import { flashDone, flashWarning } from '../../components/Flashes';
import { EmailField } from '../../components/form/EmailField';
import { SelectField, SwitchField } from '../../components/form/Fields';
import { useValue } from '../../components/form/scope';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRole } from '../../hooks/useCompany';
import { useSignInMethods } from '../../hooks/useSignInMethods';

const DUTIES = {
  owner: 'Everything, including making and changing owners',
  admin: 'Everything except making and changing owners',
  warehouse: 'Receipts, counts, adjustments, transfers and stock reports',
  purchaser: 'Suppliers, requests, orders, returns and payments',
  planner: 'Recipes, production orders, machines and downtime',
  logistics: 'Delivery notes, shipments, van loads and the fleet',
};

function MemberFields({ record }) {
  const ownRole = useRole();
  const { sendsNoMail } = useSignInMethods();
  const roles = ROLES.filter((role) => mayGiveRole(ownRole, role) || role === record?.role);
  return (
    <>
      <Card>
        {record ? (
          <Text bold>{record.email}</Text>
        ) : (
          <EmailField required autoComplete="off" hint="They sign in with this address" />
        )}
        <SelectField
          name="role"
          label="Role"
          required
          hint={DUTIES[useValue('role')]}
          options={roles.map((value) => ({ value, label: capitalized(value) }))}
        />
        {record && <SwitchField name="active" label="Active" hint="Turn off to keep them out for a while" />}
      </Card>
      {record && !mayGiveRole(ownRole, record.role) && <Notice>Only an owner can change an owner.</Notice>}
      {!record && sendsNoMail && (
        <Notice>
          This server sends no mail, so tell them yourself. Their sign-in code will be in the window where the
          server runs.
        </Notice>
      )}
    </>
  );
}

function announce({ email, invitation }) {
  if (invitation === 'failed')
    flashWarning(`${email} can sign in, but the invitation could not be mailed. Tell them yourself.`);
  else flashDone({ sent: 'Invitation sent', no_mail: 'They can sign in now' }[invitation] ?? 'Saved');
}

export const members = {
  entity: 'members',
  title: 'Members',
  icon: 'account-group-outline',
  schema: memberSchema,
  cardOf: ({ email, role, active }) => ({
    title: email,
    subtitle: capitalized(role),
    status: !active && 'inactive',
  }),
  blank: () => ({ role: 'warehouse' }),
  Fields: MemberFields,
  createLabel: 'Invite',
  announce,
  deletion: {
    label: 'Remove',
    done: 'Removed',
    text: 'They lose access at once. Documents that they made or posted keep their name.',
  },
};
