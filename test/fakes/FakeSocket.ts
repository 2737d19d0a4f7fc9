/** A WebSocket that stays connecting until the test opens it. */
export class FakeSocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onclose?: (event: {code: number}) => void;
  onmessage?: (event: {data: string}) => void;

  constructor(readonly url: string) {}

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({code});
  }

  open(): void {
    this.onopen?.();
  }

  receive(message: object): void {
    this.onmessage?.({data: JSON.stringify(message)});
  }
}
