import { lazy, type ReactNode, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import type { ViewerPhoto } from './viewerPhoto';

const PhotoViewer = lazy(() => import('./PhotoViewer'));

/** Returns the full-screen viewer to render, and a function that opens it at a photo. */
export function usePhotoViewer(
  photos: ViewerPhoto[],
): [viewer: ReactNode, openViewer: (index: number) => void] {
  const { t } = useTranslation();
  const showToast = useToast();
  const [initialIndex, setInitialIndex] = useState<number | null>(null);

  function reportDownloadFailure(): void {
    setInitialIndex(null);
    showToast({ message: t('photo.viewerUnavailable') });
  }

  const viewer = initialIndex !== null && (
    <ErrorBoundary fallback={null} onError={reportDownloadFailure}>
      <Suspense>
        <PhotoViewer
          photos={photos}
          initialIndex={initialIndex}
          onClose={() => setInitialIndex(null)}
        />
      </Suspense>
    </ErrorBoundary>
  );
  return [viewer, setInitialIndex];
}
