import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function mountRoot(element: ReactElement): void {
  createRoot(document.getElementById('root') as HTMLElement).render(element);
}
