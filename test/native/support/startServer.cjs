const { once } = require('node:events');
const { createServer } = require('node:http');

/** Tests run in other processes, so all that they need goes into the environment. */
module.exports = async () => {
  const { Company } = await import('../../support/company.js');
  const { oneOfEach } = await import('../../support/oneOfEach.js');
  const { scratchFolder, spawnServer } = await import('../../support/process.js');

  const server = await spawnServer({ DATA_DIR: scratchFolder() });
  const output = createServer((_request, response) => response.end(server.output));
  await once(output.listen(0, '127.0.0.1').unref(), 'listening');

  const bakeries = {};
  for (const platform of ['ios', 'android']) {
    const company = await Company.open(server, { timeZone: 'Asia/Kolkata' });
    bakeries[platform] = { records: await oneOfEach(company), ...company.tokens };
  }

  globalThis.server = server;
  Object.assign(process.env, {
    SERVER_URL: server.url,
    SERVER_OUTPUT_URL: `http://127.0.0.1:${output.address().port}`,
    BAKERIES: JSON.stringify(bakeries),
  });
};
