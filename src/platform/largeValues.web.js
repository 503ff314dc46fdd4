export * as largeValues from 'idb-keyval';
