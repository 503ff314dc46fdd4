import { AccountScreen } from './AccountScreen';
import { NewCompanyScreen } from './NewCompanyScreen';

export const ACCOUNT = {
  name: 'account',
  component: AccountScreen,
  menu: { title: 'Account', icon: 'account-circle-outline' },
};

/** The screens that every role has, whatever its menu groups. */
export const accountScreens = [ACCOUNT, { name: 'companies/form', component: NewCompanyScreen }];
