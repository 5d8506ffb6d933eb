import type { ComponentType } from 'react'

export interface DateTimePickerProps {
  mode: 'date' | 'time'
  /** The label of the field that opened the picker. */
  title: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  /** Receives `value` with its date (mode "date") or its time of day (mode "time") replaced. */
  onConfirm: (value: Date) => void
  onCancel: () => void
}

export interface AlertOptions {
  title: string
  message?: string
}

export interface ConfirmOptions extends AlertOptions {
  confirmLabel: string
  /** Defaults to "Cancel". */
  cancelLabel?: string
  isDestructive?: boolean
}

export interface SheetAction {
  label: string
  isDestructive?: boolean
  onPress: () => void
}

export interface ActionSheetOptions {
  title?: string
  actions: SheetAction[]
}

/** A file on the device that can be uploaded. */
export interface LocalFile {
  uri: string
  name: string
  mimeType: string
  sizeBytes: number
}

export interface PickPhotosOptions {
  source: 'camera' | 'library'
  /** Defaults to 1. The camera always returns one photo. */
  maxCount?: number
  /** Limit of the longer side, in pixels. Defaults to 2048. */
  maxDimension?: number
}

export type PickPhotosResult =
  { status: 'picked'; photos: LocalFile[] } | { status: 'cancelled' } | { status: 'denied' }

export interface PickDocumentsOptions {
  /** Defaults to every type. */
  mimeTypes?: string[]
  allowsMultiple?: boolean
}

export interface UploadRequest {
  url: string
  headers: Record<string, string>
  /** Sent as the multipart field "file". */
  file: LocalFile
  fields: Record<string, string>
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

export interface UploadResponse {
  status: number
  body: string
}

export interface RemoteFile {
  url: string
  headers: Record<string, string>
  name: string
}

export interface MailDraft {
  recipient: string
  subject: string
  body: string
}

export type HapticFeedback = 'selection' | 'success' | 'error'

/** "undetermined" means that the system prompt can still be shown; after "denied", only Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface PushToken {
  platform: 'ios' | 'android'
  pushToken: string
}

export interface PushService {
  getPermission(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
  getToken(): Promise<PushToken>
  /** Stops delivery to the current token and removes the notifications already delivered. */
  unregister(): Promise<void>
  /**
   * Calls `listener` with the data of each tapped notification, and once with the data of the one that launched the
   * app. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void
  /** `shouldPresent` decides whether a notification that arrives in the foreground is shown. */
  setForegroundFilter(shouldPresent: (data: unknown) => boolean): void
}

/** Everything the app needs from the operating system. The entry point passes an implementation to `App`. */
export interface DeviceServices {
  /** Rendered once, above the navigator, for the dialogs that the platform does not draw itself. */
  OverlayHost: ComponentType
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>

  showAlert(options: AlertOptions): Promise<void>
  /** Resolves to true when the user confirms. */
  confirm(options: ConfirmOptions): Promise<boolean>
  /** Adds a Cancel action after `options.actions`. */
  showActionSheet(options: ActionSheetOptions): void

  /** Returns downscaled JPEG files, whatever the format of the originals. */
  pickPhotos(options: PickPhotosOptions): Promise<PickPhotosResult>
  /** Resolves to an empty list when the user cancels. */
  pickDocuments(options?: PickDocumentsOptions): Promise<LocalFile[]>
  /** Resolves with any HTTP status, and rejects when no response arrives. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>
  /** Downloads `file` and offers it to the apps that can open, save or share it. */
  openRemoteFile(file: RemoteFile): Promise<void>

  shareText(text: string): Promise<void>
  sharePngImage(image: { name: string; base64: string }): Promise<void>
  copyText(text: string): Promise<void>

  /** Opens an http, https, tel, sms, mailto or webcal URL. Tells the user when no app can open it. */
  openUrl(url: string): Promise<void>
  openMaps(location: string): Promise<void>
  openSettings(): Promise<void>
  composeMail(draft: MailDraft): Promise<void>

  playHaptic(feedback: HapticFeedback): void
  push: PushService
}
