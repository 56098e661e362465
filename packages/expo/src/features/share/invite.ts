import { createURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { API_URL } from '~/lib/api-url';
import { copyText } from '~/lib/clipboard';

export function copyInviteCode(code: string): Promise<void> {
  return copyText(code, 'Code copied');
}

/** Copies the link in a browser, and opens the share sheet on a phone. */
export async function shareInviteLink(code: string): Promise<void> {
  const path = `join/${code}`;
  if (Platform.OS === 'web') return copyText(createURL(path), 'Invite link copied');
  // A link with the app's scheme is of no use to a recipient at a desk, so the web link comes first.
  await Share.share({
    message: `Join my scene in Basswood: ${API_URL}/${path}\nIn the app: ${createURL(path)}`,
  });
}
