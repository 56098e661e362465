export { convertPush } from './convert-push';
export { createPulledOptionEdits, writeReferenceModel } from './pulled-option';
export { pushPayloadSchema, type PushedObject, type PushPayload } from './push-schema';
export { evaluateInSteps, listRevisionObjects } from './revision-objects';
export * from './types';
