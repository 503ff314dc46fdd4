export const DEFAULT_SERVER = location.origin;
