import {
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 200;

/** A sideways drag or a hold scrubs. A vertical drag fails both, so the screen scrolls. */
export function useScrubGesture(
  onMove: (event: {x: number}) => void,
  onEnd: () => void,
) {
  const drag = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    runOnJS: true,
    onActivate: onMove,
    onUpdate: onMove,
    onDeactivate: onEnd,
  });
  const hold = usePanGesture({
    activateAfterLongPress: HOLD_DURATION_MS,
    runOnJS: true,
    onActivate: onMove,
    onUpdate: onMove,
    onDeactivate: onEnd,
  });
  return useCompetingGestures(drag, hold);
}
