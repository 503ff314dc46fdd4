export const production = { title: 'Production', icon: 'factory', screens: [] };
