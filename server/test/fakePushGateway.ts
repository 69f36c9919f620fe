import { setTimeout as sleep } from 'node:timers/promises';
import type { Notification } from '@farol/core/notifications';
import type { PushGateway } from '../src/push/pushGateway';

export type PushFault = 'none' | 'delay' | 'timeout' | 'refusal';
export type RecordedSend = Notification & { deviceId: string };

const DELAY_MS = 3000;

/** Records the sends that it accepts. With a `delegate`, it also passes on every call that it accepts. */
export class FakePushGateway implements PushGateway {
  readonly sends: RecordedSend[] = [];
  getFault: (deviceId: string) => PushFault = () => 'none';

  constructor(private readonly delegate?: PushGateway) {}

  async register(deviceId: string, token: string): Promise<void> {
    await this.applyFault(deviceId);
    await this.delegate?.register(deviceId, token);
  }

  async unregister(deviceId: string): Promise<void> {
    await this.applyFault(deviceId);
    await this.delegate?.unregister(deviceId);
  }

  async send(...parameters: Parameters<PushGateway['send']>): Promise<void> {
    const [deviceId, title, body, itemId, options] = parameters;
    await this.applyFault(deviceId);
    await this.delegate?.send(...parameters);
    this.sends.push({ ...options, deviceId, title, body, itemId });
  }

  private async applyFault(deviceId: string): Promise<void> {
    const fault = this.getFault(deviceId);
    if (fault === 'delay') {
      await sleep(DELAY_MS);
    } else if (fault === 'timeout') {
      await new Promise(() => {});
    } else if (fault === 'refusal') {
      throw new Error('the push fault is "refusal"');
    }
  }
}
