import {useRuntime} from '@context/RuntimeContext';
import type {Toast} from '@stores/toast';

export function useShowToast(): (toast: Toast) => void {
  return useRuntime().toasts.getState().showToast;
}
