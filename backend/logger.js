import pino from 'pino';

export const logger = pino({ base: undefined });
