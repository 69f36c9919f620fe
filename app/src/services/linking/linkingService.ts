import type { Coordinates } from '@farol/core';

/** Each method rejects when no installed app handles the request. */
export interface LinkingService {
  dialNumber(phoneNumber: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openDirections(destination: Coordinates & { name: string }): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
