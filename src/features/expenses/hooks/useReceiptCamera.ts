import {useState} from 'react';
import {useDevice} from '../../../shared/hooks/useDevice';

export type ReceiptCameraState = ReturnType<typeof useReceiptCamera>;

/** `idle` until the first request; `closed` once the user has left the viewfinder. */
type CameraStatus = 'idle' | 'open' | 'closed' | 'denied' | 'unavailable';

export function useReceiptCamera() {
  const {camera} = useDevice();
  const [status, setStatus] = useState<CameraStatus>('idle');

  async function openCamera() {
    const access = await camera.requestAccess().catch(() => 'unavailable' as const);
    setStatus(access === 'granted' ? 'open' : access);
  }

  async function openSettings() {
    await camera.openSettings();
    // The user may grant access there, so `denied` is unknown until the next request.
    setStatus('idle');
  }

  return {
    status,
    openCamera,
    openSettings,
    closeCamera: () => setStatus('closed'),
    handleCameraError: () => setStatus('unavailable'),
  };
}
