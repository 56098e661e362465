import { startTestServer } from './server';

const [databaseUrl, port] = process.argv.slice(2);
const { url, filesDirectory } = await startTestServer({ databaseUrl, port: Number(port) });
process.on('disconnect', () => process.exit());
process.send({ url, filesDirectory });
