import './panel.css';
import { useEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { PreviewControls } from '../preview/previewControls';
import { controlApi } from './controlApi';
import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';

function PreviewPage(): ReactNode {
  const [controls, setControls] = useState<PreviewControls>();
  const [fakeServiceNames, setFakeServiceNames] = useState<string[]>([]);

  useEffect(() => {
    void controlApi.get('/fakes').then(({ data }) => setFakeServiceNames(data.items));
  }, []);

  return (
    <>
      <iframe
        title="Saanjh"
        src="/phone.html"
        onLoad={({ currentTarget }) => setControls(currentTarget.contentWindow?.preview)}
      />
      <aside>
        <h1>Saanjh preview</h1>
        <p>
          The phone app in a browser, on the real backend. These are fakes:{' '}
          {[...fakeServiceNames, 'sign-in'].join(', ')} and the phone’s hardware.
        </p>
        {controls && <DeviceControls {...controls} />}
        {controls && <DeviceOutput {...controls} />}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage />);
