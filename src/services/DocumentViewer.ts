import type {ComponentType} from 'react';

export interface DocumentViewerProps {
  url: string;
  /** Decides whether a link may load inside the viewer. */
  shouldLoad(url: string): boolean;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
  onError(): void;
}

export type DocumentViewer = ComponentType<DocumentViewerProps>;
