export interface DeviceDetails {
  appVersion: string;
  model: string;
  systemName: string;
  systemVersion: string;
}

export interface DeviceService {
  getDetails(): DeviceDetails;
  /** The user's preferred locale, such as `de-AT`. */
  getLocaleTag(): string;
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
  /** A version 4 UUID from a cryptographic source, fit for use as a credential. */
  createUuid(): string;
}
