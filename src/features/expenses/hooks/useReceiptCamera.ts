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

  return {
    status,
    openCamera,
    closeCamera: () => setStatus('closed'),
    handleCameraError: () => setStatus('unavailable'),
  };
}
