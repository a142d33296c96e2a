import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Relays TCP from a loopback port to the host of `targetUrl`, and injects network faults. */
export class TcpProxy {
  /**
   * `refusing` closes each new connection, `silent` discards the target's data, and
   * `disconnectOnResponse` closes a connection when the target first sends on it.
   */
  mode: 'relaying' | 'refusing' | 'silent' | 'disconnectOnResponse' = 'relaying';
  private readonly targetUrl: URL;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((client) => this.relayConnection(client));

  constructor(targetUrl: string) {
    this.targetUrl = new URL(targetUrl);
  }

  /** Returns `targetUrl` with the proxy as its host. */
  async listen() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  /** Ends every connection and refuses new ones, as a stopped server does. */
  startOutage() {
    this.mode = 'refusing';
    this.sockets.forEach((socket) => socket.destroy());
  }

  async close() {
    this.startOutage();
    await once(this.server.close(), 'close');
  }

  private relayConnection(client: Socket) {
    if (this.mode === 'refusing') {
      client.destroy();
      return;
    }
    const { port, hostname } = this.targetUrl;
    const target = connect(Number(port || DEFAULT_POSTGRESQL_PORT), hostname);
    const disconnect = () => [client, target].forEach((socket) => socket.destroy());
    for (const socket of [client, target]) {
      this.sockets.add(socket.on('error', disconnect).on('close', disconnect));
    }
    client.pipe(target);
    target.on('data', (data) => {
      if (this.mode === 'relaying') client.write(data);
      if (this.mode === 'disconnectOnResponse') disconnect();
    });
  }
}
