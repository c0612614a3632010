import { useEffect, type ReactNode } from 'react';
import type { WebPageProps } from '../../src/platform/components';
import { useDeviceSettings } from './fakeDevice';

export function FakeWebPage({ url, onLoadEnd, onError }: WebPageProps): ReactNode {
  useEffect(() => {
    if (!useDeviceSettings.getState().isOnline) onError();
  }, [onError]);
  return (
    <iframe
      title="Web page"
      src={url}
      sandbox="allow-scripts"
      referrerPolicy="no-referrer"
      onLoad={onLoadEnd}
      style={{ flex: 1, border: 0 }}
    />
  );
}
