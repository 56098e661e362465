import { isDeepStrictEqual } from 'node:util';
import { drainQueues } from '@basswood/sync/client';
import { HEARTBEAT_TEXT, type ServerMessage } from '@basswood/sync/protocol';
import type { SocketListener } from '../../../packages/server/src/realtime/types';
import { InMemoryServer } from '../../stand-ins/in-memory-server';
import { createRandom, type Random } from '../../support/buildings';
import { createVolume, toComparable } from '../support/edits';
import { SimulatedClock } from '../support/simulated-clock';
import { OPTION_ID, SCENE_ID, SimulatedDevice } from '../support/simulated-device';
import { LossChecker } from './loss-checker';
import { ObservedDevice } from './observed-device';
import { createRandomEdits } from './random-edits';

const DEVICE_COUNT = 24;
const INITIAL_VOLUME_COUNT = 30;
const STEP_COUNT = 500;
const MAX_STEP_INTERVAL_MS = 400;
const MAX_CLOCK_ERROR_MS = 300_000;
const OWNER_ID = 'user0';

/** Real clients and the real hub, on a seeded network with outages, crashes, wrong clocks and role changes. */
class Simulation {
  private readonly clock = new SimulatedClock();
  private readonly server = new InMemoryServer(this.clock);
  private readonly checker = new LossChecker();
  private readonly storedNotices: { userId: string; text: string }[] = [];
  private readonly users: ObservedDevice[] = [];
  private step = 0;

  constructor(
    private readonly random: Random,
    private readonly hasClockJumps: boolean,
  ) {}

  async run() {
    this.server.createScene(SCENE_ID, OWNER_ID, OPTION_ID);
    await this.server.hub.applyServerEdits(SCENE_ID, OWNER_ID, [
      { op: 'update', entity: 'option', id: OPTION_ID, fields: { name: OPTION_ID } },
      ...Array.from({ length: INITIAL_VOLUME_COUNT }, (_, index) => createVolume(`initial${index}`)),
    ]);
    this.observeCommits();
    for (let index = 0; index < DEVICE_COUNT; index++) await this.addUser(`user${index}`);

    while (this.step < STEP_COUNT) {
      await this.clock.advance(this.random.range(0, MAX_STEP_INTERVAL_MS));
      this.step += 1;
      const user = this.random.pick(this.users);
      if (this.random.next() < 0.8) this.editScene(user);
      else await this.injectFault(user);
    }
    for (const { device } of this.users) device.setOnline(true);
    await this.clock.advance(150_000);
    await this.checkFinalState();
    return { violations: [...this.checker.violations, ...this.server.errors], counts: this.checker.counts };
  }

  private async addUser(userId: string): Promise<void> {
    if (userId !== OWNER_ID) await this.server.setRole(SCENE_ID, userId, 'editor');
    const device = new SimulatedDevice(userId, this.server, this.clock);
    device.clockErrorMs = this.pickClockError();
    device.transport.getLatencyMs = () => this.random.range(5, 400);
    const user = new ObservedDevice(device, this.checker, () => this.step);
    user.openScene();
    this.users.push(user);
  }

  private pickClockError(): number {
    return Math.round(this.random.range(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS));
  }

  /** Feeds the checker from a second socket of the owner, which has no latency. */
  private observeCommits(): void {
    const handleMessage = (message: ServerMessage) => {
      if (message.type === 'heartbeat') queueMicrotask(() => listener.handleMessage(HEARTBEAT_TEXT));
      if (message.type === 'welcome' && this.step === 0) this.checker.addInitialRecords(message.records);
      if (message.type !== 'commit') return;
      const notices = this.server
        .getScene(SCENE_ID)
        .notices.filter(({ sequence }) => sequence === message.sequence);
      this.storedNotices.push(...notices);
      this.checker.checkCommit(message, notices);
    };
    const listener: SocketListener = this.server.hub.acceptSocket(
      {
        send: (text) => handleMessage(JSON.parse(text)),
        getBufferedBytes: () => 0,
        close() {},
        terminate() {},
      },
      { sceneId: SCENE_ID, userId: OWNER_ID, signInId: 'observer', clientId: 'observer' },
    );
  }

  private editScene(user: ObservedDevice): void {
    const { client, document } = user.device;
    if (!document) return;
    const choice = this.random.next();
    user.performAction(this.clock.now(), () => {
      if (choice < 0.12) client.undo();
      else if (choice < 0.18) client.redo();
      else
        client.submitEdits(createRandomEdits(document, this.random, this.step), {
          label: `Edit ${this.step}`,
        });
    });
  }

  private async injectFault(user: ObservedDevice): Promise<void> {
    const { device, userId } = user;
    const choice = this.random.next();
    if (choice < 0.5) {
      const options = { isReported: this.random.next() < 0.5 };
      device.setOnline(false, options);
      this.clock.startTimer(() => device.setOnline(true, options), this.random.range(100, 40_000));
    } else if (choice < 0.7) {
      device.crash();
      user.openScene();
    } else if (choice < 0.8) {
      if (this.random.next() < 0.5) device.client.close();
      else device.crash();
      void drainQueues(device.createEnvironment());
      await this.clock.advance(this.random.range(0, 1500));
      user.openScene();
    } else if (choice < 0.88 && userId !== OWNER_ID) {
      await this.server.setRole(SCENE_ID, userId, 'viewer');
      this.clock.startTimer(
        () => this.server.setRole(SCENE_ID, userId, 'editor'),
        this.random.range(100, 20_000),
      );
    } else if (choice < 0.9) {
      await this.server.hub.disconnectAll();
      this.observeCommits();
    } else if (this.hasClockJumps) {
      device.clockErrorMs = this.pickClockError();
    }
  }

  private async checkFinalState(): Promise<void> {
    const { violations } = this.checker;
    const expected = toComparable(await this.server.hub.readDocument(SCENE_ID));
    if (this.checker.countUnhandledIntents() > 0) violations.push('Some gestures never reached the server');
    for (const user of this.users) {
      if (!isDeepStrictEqual(toComparable(user.device.document), expected))
        violations.push(`${user.userId} diverged`);
      if (!user.isScreenCurrent()) violations.push(`${user.userId} missed a change event`);
      for (const { userId, text } of this.storedNotices) {
        if (userId === user.userId && !user.shownNotices.has(text))
          violations.push(`${userId} was never shown: ${text}`);
      }
    }
  }
}

export function runSimulation(seed: number, { hasClockJumps }: { hasClockJumps: boolean }) {
  return new Simulation(createRandom(seed), hasClockJumps).run();
}
