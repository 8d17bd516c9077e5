import type {Device} from './device';
import {useDeviceState} from './useDeviceState';

interface ShareSheetProps {
  device: Device;
}

const showDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export const ShareSheet = ({device}: ShareSheetProps) => {
  const shareSheet = useDeviceState(device, 'shareSheet');
  if (!shareSheet) {
    return null;
  }

  const {title, message, url} = shareSheet.link;
  return (
    <dialog
      ref={showDialog}
      className="share-sheet"
      aria-label="System share sheet"
      onClose={shareSheet.onClose}>
      <h2>{title}</h2>
      <p>{message}</p>
      <code>{url}</code>
      <form method="dialog">
        <a href={url} target="_blank" rel="noreferrer">
          Open link
        </a>
        <button>Close</button>
      </form>
    </dialog>
  );
};
