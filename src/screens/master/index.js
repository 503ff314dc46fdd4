import { masterScreens } from '../shared/describe';
import { companySettings } from './CompanySettingsScreen';
import { ImportScreen } from './import/ImportScreen';
import { members } from './members';
import { priceLists } from './priceLists';
import { products } from './products';
import { categories, shelves, units, warehouses } from './simpleLists';

export const master = {
  title: 'Master',
  icon: 'database-outline',
  screens: [
    ...[products, units, categories, priceLists, warehouses, shelves].flatMap(masterScreens),
    { name: 'import', component: ImportScreen, menu: { title: 'Import', icon: 'file-import-outline' } },
    ...masterScreens(members),
    companySettings,
  ],
};
