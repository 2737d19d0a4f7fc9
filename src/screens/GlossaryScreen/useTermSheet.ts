import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import type {GlossaryTerm} from '@api/schema';

/** The term outlives `isOpen`, so that the sheet keeps its content while it closes. */
export function useTermSheet() {
  const [term, setTerm] = useState<GlossaryTerm>();
  const [isOpen, setIsOpen] = useState(false);
  const openTerm = useCallback((nextTerm: GlossaryTerm) => {
    Keyboard.dismiss();
    setTerm(nextTerm);
    setIsOpen(true);
  }, []);
  return {
    openTerm,
    sheetProps: {term, isOpen, onClose: () => setIsOpen(false)},
  };
}
