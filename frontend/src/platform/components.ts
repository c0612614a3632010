export interface WebPageProps {
  /** The page can navigate only to http and https URLs, and receives no token or stored cookie. */
  url: string;
  onNavigate(url: string): void;
  onLoadEnd(): void;
  onError(): void;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'datetime' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
