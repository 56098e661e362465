import { PARTICIPANT_COLORS } from '@basswood/config/tokens';
import type { Role } from '@basswood/core/records';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' };

/** `memberIndex` is the member's position in order of joining. */
export function getMemberColor(memberIndex: number): string {
  return PARTICIPANT_COLORS[memberIndex % PARTICIPANT_COLORS.length];
}
