import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import type {Camera, ViewfinderProps} from '../../../src/services/device';
import {isSwitchedOn, setSwitch} from '../switches';
import {drawJpeg} from './blobs';

const openWebcam = () =>
  navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment', width: {ideal: 1920}}});

const closeWebcam = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

function Viewfinder({ref, isActive, onReady, onError}: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const element = video.current!;
    const opening = openWebcam().then(
      stream => (element.srcObject = stream),
      error => fail(error),
    );
    return () => {
      void opening.then(stream => stream && closeWebcam(stream));
    };
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    capture() {
      const element = video.current!;
      return drawJpeg(element, {
        width: element.videoWidth,
        height: element.videoHeight,
        quality: 0.92,
      });
    },
  }));

  return (
    <video
      ref={video}
      className="viewfinder"
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady({hasTorch: false})}
    />
  );
}

export function createCamera(phone: string): Camera {
  return {
    async requestAccess() {
      if (isSwitchedOn(phone, 'cameraDenied')) {
        return 'denied';
      }
      try {
        closeWebcam(await openWebcam());
        return 'granted';
      } catch (error) {
        return error instanceof Error && error.name === 'NotAllowedError'
          ? 'denied'
          : 'unavailable';
      }
    },
    async openSettings() {
      // eslint-disable-next-line no-alert -- plays the phone's Settings, which lie outside the app
      if (window.confirm('Settings: allow Leadline to use the camera?')) {
        setSwitch(phone, 'cameraDenied', false);
      }
    },
    Viewfinder,
  };
}
