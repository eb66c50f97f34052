import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';

type UpdateOverlayIds = (update: (overlayIds: string[]) => string[]) => void;

const OverlayIdsContext = createContext<string[]>([]);
const UpdateOverlayIdsContext = createContext<UpdateOverlayIds>(() => {});

/**
 * Tracks the open dialogs and sheets, so that everything beneath the topmost one can be hidden from
 * screen readers. `accessibilityViewIsModal` does this on iOS only.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <UpdateOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>{children}</OverlayIdsContext>
    </UpdateOverlayIdsContext>
  );
}

export function useHasOpenOverlay(): boolean {
  return use(OverlayIdsContext).length > 0;
}

/** Registers an overlay while it is mounted, and returns whether it is the topmost one. */
export function useOverlayRegistration(): boolean {
  const overlayId = useId();
  const updateOverlayIds = use(UpdateOverlayIdsContext);

  useEffect(() => {
    updateOverlayIds((ids) => [...ids, overlayId]);
    return () => updateOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, updateOverlayIds]);

  return use(OverlayIdsContext).at(-1) === overlayId;
}
