import type { Edit, Role } from '@basswood/core/records';
import { InMemoryServer } from '../../stand-ins/in-memory-server';
import { createVolume } from './edits';
import { SimulatedClock } from './simulated-clock';
import { OPTION_ID, SCENE_ID, SimulatedDevice } from './simulated-device';

export { OPTION_ID, SCENE_ID };

/** Opens a scene that holds `edits`, on the devices of its owner Ann and its editor Ben. */
export async function openSimulatedScene(edits: Edit[] = [createVolume('Tower')]) {
  const clock = new SimulatedClock();
  const server = new InMemoryServer(clock);
  server.createScene(SCENE_ID, 'Ann', OPTION_ID);
  const seeded = await server.hub.applyServerEdits(SCENE_ID, 'Ann', edits);
  if (seeded.ok === false) throw new Error(seeded.reason);

  /** Lets every message in flight arrive. */
  const deliverMessages = () => clock.advance(100);

  async function addDevice(userId: string, role: Role) {
    await server.setRole(SCENE_ID, userId, role);
    const device = new SimulatedDevice(userId, server, clock);
    device.openScene();
    await deliverMessages();
    return device;
  }

  /** Submits `gestureEdits`, then lets enough time pass that the next edit is clearly later. */
  async function makeEdit(device: SimulatedDevice, ...gestureEdits: Edit[]) {
    const result = device.submitEdits(...gestureEdits);
    if (result.ok === false) throw new Error(result.reason);
    await deliverMessages();
  }

  async function reconnectDevice(device: SimulatedDevice) {
    device.setOnline(true);
    await deliverMessages();
  }

  const readDocument = () => server.hub.readDocument(SCENE_ID);
  const ann = await addDevice('Ann', 'owner');
  const ben = await addDevice('Ben', 'editor');
  return { clock, server, ann, ben, addDevice, deliverMessages, makeEdit, reconnectDevice, readDocument };
}
