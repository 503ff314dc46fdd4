import { homeFigures } from '../services/reports/home.js';

export const reportRoutes = [
  {
    method: 'get',
    path: '/reports/home',
    permission: 'report:home',
    summary: 'The figures on Home, less what the role may not see',
    handle: homeFigures,
  },
];
