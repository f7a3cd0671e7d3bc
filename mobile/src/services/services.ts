import type { BillingGateway } from './billingGateway';
import type { FilePicker } from './filePicker';
import type { PushGateway } from './pushGateway';

export interface Connectivity {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: DownloadedFile): Promise<void>;
  openFile(file: DownloadedFile): Promise<void>;
  /** Deletes the copies that `shareFile` and `openFile` left on the phone. */
  deleteFiles(): void;
}

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Raises the message by this many points, to clear a floating button or an action bar's extra row. */
  bottomOffset?: number;
}

export interface Snackbar {
  showMessage(message: SnackbarMessage): void;
  /** Hides the current message if it offers an action. */
  dismissAction(): void;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Everything that the app needs from outside JavaScript. Each entry point passes its own to `App`. */
export interface Services {
  apiUrl: string;
  billingGateway: BillingGateway;
  connectivity: Connectivity;
  dialogs: Dialogs;
  filePicker: FilePicker;
  pushGateway: PushGateway;
  sharing: Sharing;
  snackbar: Snackbar;
  tokenStorage: TokenStorage;
}
