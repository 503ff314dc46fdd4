export const DEFAULT_SERVER = location.origin;

// The page's content security policy keeps it to the server that sent it.
export const CAN_CHANGE_SERVER = false;
