import { listOptionStrokes, listOptionVolumes } from '@basswood/core/records';
import { createUser } from '../server/fixtures';
import { createApiClient } from './api-client';
import { createAsymmetricModel } from './plugin-model';
import type { TestServer } from './server';

export const STROKE = {
  points: [
    [0, 0, 0],
    [3, 1, 0],
    [3, 4, 2],
  ],
  color: '#D9482B',
  width: 2,
};

/** Seeds the asymmetric model, publishes it as rev 1, and creates a plugin key. */
export async function createPublishedScene(server: TestServer) {
  const owner = await createUser(server);
  const {
    sceneId,
    optionIds: [optionId],
  } = await server.seedScene(owner, {
    name: 'Pavilion',
    options: [{ name: 'Option A', volumes: createAsymmetricModel() }],
    createEdits: ({ scene }) => [
      { op: 'create', entity: 'stroke', record: { ...STROKE, id: 'stroke', optionId: scene.activeOptionId } },
    ],
  });
  await owner.trpc.revisions.publish.mutate({ sceneId, optionId });
  const { id: keyId, secret } = await owner.trpc.revisions.createKey.mutate({ sceneId, name: 'Desk' });
  const path = `/api/scenes/${sceneId}/revisions`;
  const plugin = createApiClient(server.url, secret);

  return {
    owner,
    sceneId,
    optionId,
    keyId,
    path,
    plugin,
    key: `${server.url}${path}#${secret}`,
    async pullIntoApp(number: number) {
      const option = await owner.trpc.revisions.pull.mutate({ sceneId, number });
      const document = await server.context.hub.readDocument(sceneId);
      return {
        option,
        document,
        volumes: listOptionVolumes(document, option.id),
        strokes: listOptionStrokes(document, option.id),
      };
    },
  };
}
