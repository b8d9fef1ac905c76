import { lazy, type ReactNode, Suspense, useState } from 'react';
import type { ViewerPhoto } from './viewerPhoto';

const PhotoViewer = lazy(() => import('./PhotoViewer'));

/** Returns the full-screen viewer to render, and a function that opens it at a photo. */
export function usePhotoViewer(
  photos: ViewerPhoto[],
): [viewer: ReactNode, openViewer: (index: number) => void] {
  const [initialIndex, setInitialIndex] = useState<number | null>(null);
  const viewer = initialIndex !== null && (
    <Suspense>
      <PhotoViewer
        photos={photos}
        initialIndex={initialIndex}
        onClose={() => setInitialIndex(null)}
      />
    </Suspense>
  );
  return [viewer, setInitialIndex];
}
