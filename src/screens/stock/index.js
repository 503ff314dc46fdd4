import { documentScreens } from '../shared/describe';
import { adjustments } from './adjustments';
import { stockCountScreens } from './counts';
import { MovementHistoryScreen } from './MovementHistoryScreen';
import { goodsReceipts } from './receipts';
import { StockByWarehouseScreen } from './StockByWarehouseScreen';
import { transfers } from './transfers';

export const stock = {
  title: 'Stock',
  icon: 'warehouse',
  screens: [
    {
      name: 'stock-balances',
      component: StockByWarehouseScreen,
      permission: 'read:stock-balances',
      menu: { title: 'Stock by warehouse', icon: 'package-variant' },
    },
    { name: 'stock-moves', component: MovementHistoryScreen, permission: 'read:stock-moves' },
    ...documentScreens(goodsReceipts),
    ...stockCountScreens,
    ...documentScreens(adjustments),
    ...documentScreens(transfers),
  ],
};
