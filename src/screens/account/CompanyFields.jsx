import { useState } from 'react';
import { currencyNameOf, newCompanySchema } from '../../../domain/company';
import { newId } from '../../api/ids';
import { TextField } from '../../components/form/Fields';
import { useValue } from '../../components/form/scope';
import { TimeZoneField } from '../../components/form/TimeZoneField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { OWN_TIME_ZONE } from '../../platform/ownTimeZone';

export const CompanyFields = () => (
  <>
    <TextField name="name" label="Company name" required icon="domain" autoCapitalize="words" />
    <TextField
      name="currency"
      label="Currency"
      required
      icon="cash"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={3}
      hint={`${currencyNameOf(useValue('currency')) ?? 'Three letters, such as USD'}. Fixed once it is used.`}
    />
    <TimeZoneField />
  </>
);

export const NewCompanyFields = () => (
  <>
    <CompanyFields />
    <TextField
      name="defaultWarehouse"
      label="Default warehouse"
      icon="warehouse"
      hint="Where you keep most of your stock"
    />
  </>
);

export function useNewCompanyForm() {
  const [initial] = useState(() => ({
    id: newId(),
    currency: '',
    timeZone: OWN_TIME_ZONE,
  }));
  return useSchemaForm(newCompanySchema, initial);
}
