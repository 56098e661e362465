import { z } from 'zod';

const requiredText = z.string('is required').trim().min(1, 'is required');

const settingsSchema = z.object({
  APS_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be the address of Autodesk Platform Services' }),
  APS_CLIENT_ID: requiredText,
  APS_CLIENT_SECRET: requiredText,
  // The address bar of Docs shows the project id without the prefix that the API needs.
  BIM360_PROJECT_ID: requiredText.transform((id) => (id.startsWith('b.') ? id : `b.${id}`)),
  BIM360_FOLDER_ID: requiredText.transform((id) => id.replace(/%3A/gi, ':')),
});

export type DocsSettings = z.infer<typeof settingsSchema>;

export const SETTING_NAMES: string[] = Object.keys(settingsSchema.shape);

export function parseDocsSettings(environment: NodeJS.ProcessEnv): DocsSettings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
}
