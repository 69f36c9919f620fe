import type { PreviewServices } from '../services/createPreviewServices';

/** Returns the services of the app in the frame, once it has loaded. */
export function getPhoneServices(): PreviewServices | undefined {
  return window.frames[0]?.previewServices;
}
