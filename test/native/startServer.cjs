module.exports = async () => {
  const { scratchFolder, spawnServer } = await import('../support/process.js');
  globalThis.server = await spawnServer({ DATA_DIR: scratchFolder() });
  process.env.SERVER_URL = globalThis.server.url;
};
