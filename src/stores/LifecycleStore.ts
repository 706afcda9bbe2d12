import { makeAutoObservable } from 'mobx';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { Unsubscribe } from '../services/Unsubscribe';

export class LifecycleStore {
  isForeground = true;

  constructor(private readonly lifecycle: AppLifecycle) {
    makeAutoObservable<this, 'lifecycle'>(this, { lifecycle: false });
  }

  start(): Unsubscribe {
    return this.lifecycle.subscribe((isForeground) =>
      this.setForeground(isForeground),
    );
  }

  private setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
  }
}
