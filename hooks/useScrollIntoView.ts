import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { ScrollToViewContext } from '@/context/FormContext';
import { useRequiredContext } from '@/context/useRequiredContext';

/** Scrolls the form to the view that takes the returned ref, once for each new `request` object. */
export function useScrollIntoView(request: object | null): RefObject<View | null> {
  const scrollToView = useRequiredContext(ScrollToViewContext, 'ScrollToViewContext');
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!request) return;
    // The next frame has the layout of whatever the same action opened or closed above the view.
    const frame = requestAnimationFrame(() => viewRef.current && scrollToView(viewRef.current));
    return () => cancelAnimationFrame(frame);
  }, [request, scrollToView]);
  return viewRef;
}
