import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

export async function copyText(text: string, confirmation: string): Promise<void> {
  if (await setStringAsync(text)) showToast(confirmation, 'success');
  else showToast(`Could not copy ${text}`, 'error');
}
