export interface ListenerHandle {
  remove(): void;
}
