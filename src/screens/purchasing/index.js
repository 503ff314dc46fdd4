import { documentScreens, masterScreens } from '../shared/describe';
import { invoiceScreens } from './invoices';
import { purchaseOrders } from './orders';
import { supplierPayments } from './payments';
import { purchaseRequests } from './requests';
import { purchaseReturns } from './returns';
import { suppliers } from './suppliers';

export const purchasing = {
  title: 'Purchasing',
  icon: 'cart-outline',
  screens: [
    ...[purchaseRequests, purchaseOrders, purchaseReturns].flatMap(documentScreens),
    ...invoiceScreens,
    ...documentScreens(supplierPayments),
    ...masterScreens(suppliers),
  ],
};
