import type { AreaAudit } from '@basswood/core/program';
import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';

/** The figure whose breakdown the Program panel shows and whose plates the viewport lights, or null. */
export const getAuditStore = defineSessionValue(() => createStore<AreaAudit | null>(() => null));
