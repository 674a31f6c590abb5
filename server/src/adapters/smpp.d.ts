// The package ships no types. These cover what we use.
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  export class PDU {
    constructor(command: string, parameters?: object);
    command: string;
    command_status: number;
    isResponse(): boolean;
    response(): PDU;
  }

  export interface Session extends EventEmitter {
    /** False if the connection has closed. */
    send(pdu: PDU, onResponse?: (response: PDU) => void): boolean;
    close(): void;
    destroy(): void;
  }

  export function connect(options: { url: string; auto_enquire_link_period: number }): Session;
}
