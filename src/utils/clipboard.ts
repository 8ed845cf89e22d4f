import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/i18n';
import { showErrorToast, showSuccessToast } from './toasts';

export async function copyToClipboard(text: string, successMessage: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showSuccessToast(successMessage);
  else showErrorToast(i18n.t('common.copyFailed'));
}
