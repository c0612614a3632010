import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewControls } from '../preview/previewControls';

const SHOWN_ENTRY_COUNT = 2;

/** Emulates what a phone shows outside the app: notifications, the share sheet and the microphone. */
export function DeviceOutput({ logStore, pressNotification, speakToRecognizer }: PreviewControls): ReactNode {
  const { shownNotifications, sharedFiles, listeningLanguage } = useStore(logStore);
  return (
    <>
      <h2>Microphone</h2>
      <form action={(form) => speakToRecognizer(String(form.get('speech')))}>
        <input
          type="text"
          name="speech"
          size={28}
          disabled={!listeningLanguage}
          placeholder="In voice mode, type what you say"
        />
      </form>
      {shownNotifications.length > 0 && <h2>Notifications</h2>}
      {shownNotifications.slice(-SHOWN_ENTRY_COUNT).map(({ id, title, body, target }) => (
        <button key={id} onClick={() => pressNotification(target)}>
          <b>{title}</b> {body}
        </button>
      ))}
      {sharedFiles.length > 0 && <h2>Shared files</h2>}
      {sharedFiles.slice(-SHOWN_ENTRY_COUNT).map(({ fileName, contentType, content }, index) => (
        <a key={index} download={fileName} href={`data:${contentType},${encodeURIComponent(content)}`}>
          {fileName}
        </a>
      ))}
    </>
  );
}
