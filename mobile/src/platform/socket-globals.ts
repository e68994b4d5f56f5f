import 'partysocket/event-target-polyfill';

// partysocket copies each frame into a MessageEvent, which Hermes lacks and its polyfill leaves out.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data: unknown }) {
      super(type);
      this.data = data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
