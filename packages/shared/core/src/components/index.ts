export * from './catalog';
export { listDoorSwings, type DoorSwing } from './door';
export { countStairSteps } from './stair';
