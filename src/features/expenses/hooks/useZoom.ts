import {useRef, useState} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import {DOUBLE_TAP_MS} from '../../../shared/hooks/useGuardedPress';
import {
  applyTouches,
  clampTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
  type Dimensions,
  type Point,
  type Transform,
} from '../zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 60;
const UNMEASURED: Dimensions = {width: 1, height: 1};

interface Gesture {
  /** The viewport's centre, in page coordinates. */
  centre: Point;
  start: Point;
  touches: Point[];
  isPinch: boolean;
}

const getOffset = ({pageX, pageY}: {pageX: number; pageY: number}, centre: Point): Point => ({
  x: pageX - centre.x,
  y: pageY - centre.y,
});

/** Pinch, drag and double tap on an image. Swiping at scale 1 calls `onSwipe` with 1 or -1. */
export function useZoom(onSwipe: (pageOffset: number) => void) {
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const [viewportSize, setViewportSize] = useState(UNMEASURED);
  const [imageSize, setImageSize] = useState(UNMEASURED);
  const gestureRef = useRef<Gesture>(undefined);
  const lastTapTime = useRef(-Infinity);

  function updateTransform(getNext: (current: Transform) => Transform) {
    setTransform(current => clampTransform(getNext(current), imageSize, viewportSize));
  }

  function handleGrant({nativeEvent}: GestureResponderEvent) {
    const centre = {
      x: nativeEvent.pageX - nativeEvent.locationX + viewportSize.width / 2,
      y: nativeEvent.pageY - nativeEvent.locationY + viewportSize.height / 2,
    };
    const start = getOffset(nativeEvent, centre);
    gestureRef.current = {centre, start, touches: [start], isPinch: false};
  }

  function handleMove({nativeEvent}: GestureResponderEvent) {
    const gesture = gestureRef.current;
    if (gesture) {
      const touches = nativeEvent.touches.map(touch => getOffset(touch, gesture.centre));
      gestureRef.current = {...gesture, touches, isPinch: gesture.isPinch || touches.length > 1};
      updateTransform(current => applyTouches(current, gesture.touches, touches));
    }
  }

  function handleTap(position: Point, timestamp: number) {
    const isDoubleTap = timestamp - lastTapTime.current < DOUBLE_TAP_MS;
    lastTapTime.current = isDoubleTap ? -Infinity : timestamp;
    if (isDoubleTap) {
      updateTransform(current =>
        current.scale > 1
          ? IDENTITY_TRANSFORM
          : scaleTransform(current, DOUBLE_TAP_SCALE, position),
      );
    }
  }

  function handleRelease({nativeEvent}: GestureResponderEvent) {
    const gesture = gestureRef.current;
    if (!gesture || gesture.isPinch) {
      return;
    }
    const end = getOffset(nativeEvent, gesture.centre);
    const deltaX = end.x - gesture.start.x;
    const deltaY = end.y - gesture.start.y;
    const isSwipe = Math.abs(deltaX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(deltaY));
    if (Math.hypot(deltaX, deltaY) < MAX_TAP_DISTANCE) {
      handleTap(end, nativeEvent.timestamp);
    } else if (isSwipe && transform.scale === 1) {
      onSwipe(-Math.sign(deltaX));
    }
  }

  /** For the viewport, whose children must set `pointerEvents: 'none'`. */
  const viewportProps: ViewProps = {
    onLayout: ({nativeEvent}) => setViewportSize(nativeEvent.layout),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
  };

  return {
    transform,
    viewportProps,
    setImageSize,
    multiplyScale: (factor: number) => updateTransform(current => scaleTransform(current, factor)),
    resetZoom: () => setTransform(IDENTITY_TRANSFORM),
  };
}
