import { setTimeout as sleep } from 'node:timers/promises';

export type ChannelName = 'mail' | 'push';

/** `only` narrows a fault to one mail address or push token. */
export type SenderFault =
  | { mode: 'down'; only?: string }
  | { mode: 'slow'; delayMs: number; only?: string }
  | { mode: 'refuse'; only: string };

export interface Captured<Message> {
  /** The mail address or push token. */
  recipient: string;
  /** Milliseconds since the epoch. */
  receivedAt: number;
  message: Message;
}

/** What one sender has accepted, and how it is set to misbehave. */
export class Channel<Message> {
  readonly faults = new Map<string, SenderFault>();
  private readonly byRecipient = new Map<string, Captured<Message>[]>();

  /** With no recipient, only a fault that holds for everyone counts. */
  has(mode: SenderFault['mode'], recipient?: string): boolean {
    return this.faultsFor(recipient).some((fault) => fault.mode === mode);
  }

  /** Takes a message, after the delay of any `slow` fault. */
  async accept(recipient: string, message: Message): Promise<void> {
    for (const fault of this.faultsFor(recipient)) {
      if (fault.mode === 'slow') await sleep(fault.delayMs, undefined, { ref: false });
    }
    const entry = { recipient, receivedAt: Date.now(), message };
    this.byRecipient.set(recipient.toLowerCase(), [...this.captured(recipient), entry]);
  }

  /** Oldest first. */
  captured(recipient?: string | null): Captured<Message>[] {
    if (recipient) return this.byRecipient.get(recipient.toLowerCase()) ?? [];
    return [...this.byRecipient.values()].flat().sort((a, b) => a.receivedAt - b.receivedAt);
  }

  private faultsFor(recipient?: string): SenderFault[] {
    return [...this.faults.values()].filter(
      ({ only }) => only === undefined || only.toLowerCase() === recipient?.toLowerCase(),
    );
  }
}
