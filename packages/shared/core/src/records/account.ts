import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './fields';

export const userSchema = z.object({ id: idSchema, displayName: nameSchema, createdAt: timestampSchema });
export type User = z.infer<typeof userSchema>;

export const roleSchema = z.enum(['owner', 'editor', 'viewer']);
export type Role = z.infer<typeof roleSchema>;

export const membershipSchema = z.object({
  sceneId: idSchema,
  userId: idSchema,
  role: roleSchema,
  joinedAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export function canEditScene(role: Role | null): boolean {
  return role === 'owner' || role === 'editor';
}
