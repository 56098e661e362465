import { test } from './support/fixtures';
import { runMainJob } from './support/main-job';

test('acceptance check 2 and acceptance check 3: a box reads 300 m², and 252 m² with a shaft', async ({
  server,
  page,
  createPage,
}) => {
  await runMainJob(server, page, await createPage());
});
