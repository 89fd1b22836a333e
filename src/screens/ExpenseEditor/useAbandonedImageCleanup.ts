import { useEffect, useEffectEvent, useRef } from 'react';

import { useWorkflowContext } from '../../hooks/useNotebook';
import { deleteUnreferencedImages } from '../../workflows/images';

/** Deletes photos that were picked but not saved when the editor closes. */
export function useAbandonedImageCleanup(fileName: string | null): void {
  const context = useWorkflowContext();
  const initialFileName = useRef(fileName);
  const hasChanged = useRef(false);
  const deleteImages = useEffectEvent(() => {
    if (hasChanged.current) deleteUnreferencedImages(context);
  });
  useEffect(() => {
    hasChanged.current ||= fileName !== initialFileName.current;
  }, [fileName]);
  useEffect(() => () => deleteImages(), []);
}
