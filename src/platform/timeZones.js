// @date-fns/tz needs these on Hermes. They know nothing of the phone's own zone, so that is read first.
import './ownTimeZone';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
