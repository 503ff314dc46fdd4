export const OWN_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
