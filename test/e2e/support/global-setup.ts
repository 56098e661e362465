import { prepareWebDirectory } from './web-directory';

export default async function setUp(): Promise<void> {
  await prepareWebDirectory();
}
