import { rateLimit } from 'express-rate-limit';
import { tooOften } from '../services/accounts/mailLimits.js';

/** Limits one route for each IP address, with room for a whole warehouse behind one router. */
export const throttle = () =>
  rateLimit({
    windowMs: 15 * 60_000,
    limit: 1000,
    standardHeaders: true,
    legacyHeaders: false,
    // Anyone can send these headers, so they are no sign of a wrong TRUST_PROXY.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (request, _response, next) =>
      next(tooOften('requests came from your network', request.rateLimit.resetTime)),
  });
