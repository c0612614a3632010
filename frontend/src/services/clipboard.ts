import { t } from 'i18next';
import { getPlatform } from '../platform/platformServices';
import { showToast } from '../store/toasts';

export function copyText(text: string): void {
  getPlatform().sharing.copyText(text);
  showToast(t('common.copied'));
}
