import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewControls } from '../preview/previewControls';
import { controlApi } from './controlApi';

const PERMISSION_KINDS = ['notifications', 'microphone', 'speech', 'photos', 'camera'] as const;
const FONT_SCALES = [1, 1.3, 1.6, 2];

export function DeviceControls({ settingsStore }: PreviewControls): ReactNode {
  const { isOnline, lifecycleState, fontScale, clockOffsetMs, permissions } = useStore(settingsStore);
  const setSettings = settingsStore.setState;

  // The backend's clock resets when it restarts, and the phone's follows it.
  useEffect(() => {
    void controlApi
      .get('/clock')
      .then(({ data }) => setSettings({ clockOffsetMs: Date.parse(data.now) - Date.now() }));
  }, [setSettings]);

  async function moveClocks(offsetMs: number): Promise<void> {
    setSettings({ clockOffsetMs: offsetMs, lifecycleState: 'background' });
    await controlApi.put('/clock', { now: new Date(Date.now() + offsetMs) });
    setSettings({ lifecycleState: 'active' });
  }

  return (
    <>
      <h2>Phone</h2>
      <label>
        <input type="checkbox" checked={!isOnline} onChange={() => setSettings({ isOnline: !isOnline })} />{' '}
        Offline
      </label>
      <label>
        <input
          type="checkbox"
          checked={lifecycleState !== 'active'}
          onChange={({ target }) => setSettings({ lifecycleState: target.checked ? 'background' : 'active' })}
        />
        In the background
      </label>
      <label>
        Text size
        <select value={fontScale} onChange={({ target }) => setSettings({ fontScale: Number(target.value) })}>
          {FONT_SCALES.map((scale) => (
            <option key={scale} value={scale} label={`${scale * 100}%`} />
          ))}
        </select>
      </label>
      <h2>Denied permissions</h2>
      <div className="row">
        {PERMISSION_KINDS.map((kind) => (
          <label key={kind}>
            <input
              type="checkbox"
              checked={permissions[kind] === 'denied'}
              onChange={({ target }) =>
                setSettings({
                  permissions: { ...permissions, [kind]: target.checked ? 'denied' : 'granted' },
                })
              }
            />
            {kind}
          </label>
        ))}
      </div>
      <h2>Clock: {Math.round(clockOffsetMs / HOUR_MS)} h ahead</h2>
      <div className="row">
        <button onClick={() => moveClocks(clockOffsetMs + HOUR_MS)}>+1 hour</button>
        <button onClick={() => moveClocks(clockOffsetMs + DAY_MS)}>+1 day</button>
        <button onClick={() => moveClocks(0)}>Reset</button>
      </div>
    </>
  );
}
