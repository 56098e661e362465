import { ROLE_LABELS } from '~/lib/members';

/** The roles that an owner can give. */
export const ROLE_OPTIONS = [
  { value: 'viewer', label: ROLE_LABELS.viewer, icon: 'eye-outline', detail: 'Reviews options and studies' },
  { value: 'editor', label: ROLE_LABELS.editor, icon: 'pencil-outline', detail: 'Models and invites others' },
] as const;
