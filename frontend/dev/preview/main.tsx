import './phone.css';
import type { ComponentType, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { View, type ViewProps } from 'react-native';
import { App } from '../../src/App';
import { useDeviceSettings } from '../fakes/fakeDevice';
import { loadFakeFiles } from '../fakes/fakeFiles';
import { createFakePlatformServices } from '../fakes/fakePlatformServices';
import { emulatePhone } from './phoneEmulation';
import { previewControls } from './previewControls';

// react-native-web resolves `start` and `end` from the nearest `dir` prop.
const DirectionalView = View as ComponentType<ViewProps & { dir?: string }>;

const platformServices = createFakePlatformServices(
  useDeviceSettings.getState().apiUrl ?? import.meta.env.VITE_API_URL,
);

function Preview(): ReactNode {
  const isRightToLeft = useDeviceSettings((settings) => settings.isRightToLeft);
  return (
    <DirectionalView dir={isRightToLeft ? 'rtl' : 'ltr'} style={{ flex: 1 }}>
      <App platformServices={platformServices} />
    </DirectionalView>
  );
}

window.preview = previewControls;
window.ononline = window.onoffline = () => useDeviceSettings.setState({ isOnline: navigator.onLine });
useDeviceSettings.setState({ lifecycleState: 'active' });
emulatePhone();
void loadFakeFiles().then(() =>
  createRoot(document.getElementById('root') as HTMLElement).render(<Preview />),
);
