export const reports = { title: 'Reports', icon: 'chart-bar', screens: [] };
