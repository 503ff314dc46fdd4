import '../build.js';

// Imported late, because its libraries may only just have been installed.
await import('./serveDemo.js');
