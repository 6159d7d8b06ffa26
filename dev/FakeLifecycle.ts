import { ListenerSet } from './ListenerSet';
import type { AppLifecycle } from '../src/app/services/AppLifecycle';
import type { ListenerHandle } from '../src/app/services/ListenerHandle';

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  addChangeListener(listener: () => void): ListenerHandle {
    return this.listeners.add(listener);
  }

  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    this.listeners.emit();
  }
}
