export interface MapLocation {
  name: string;
  lat: number;
  lon: number;
}

export interface SystemActions {
  copyText(text: string): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  /** Rejects when no maps app is installed. */
  openMapsApp(location: MapLocation): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the location switch on Android, and the app's settings on iOS, which has no link to it. */
  openLocationSettings(): Promise<void>;
  /** Speaks `message` when a screen reader is running. */
  announceMessage(message: string): void;
}
