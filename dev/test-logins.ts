/** Each has its `role` in every sample scene. No mail can be delivered to the reserved `.test` domain. */
export const TEST_LOGINS = [
  { email: 'aino@basswood.test', displayName: 'Aino Laine', role: 'owner' },
  { email: 'mateo@basswood.test', displayName: 'Mateo Ruiz', role: 'editor' },
  { email: 'priya@basswood.test', displayName: 'Priya Nair', role: 'viewer' },
] as const;
