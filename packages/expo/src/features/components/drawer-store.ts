import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';

export const getDrawerStore = defineSessionValue(() => createStore(() => ({ isOpen: false })));
