import { createSocket, type Socket as UdpSocket } from 'node:dgram';
import { EventEmitter, once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';

import { LOOPBACK_HOST } from './processes';

/** Forwards a loopback port, and can go silent without closing anything. */
export interface NetworkProxy {
  port: number;
  suspend(): void;
  resume(): void;
  stop(): void;
}

export interface TcpProxy extends NetworkProxy {
  /** Closes every connection, and sends new ones to `port`. */
  redirectTo(port: number): void;
}

/** While suspended it holds all data and delivers it on resume, as TCP's retransmission would. */
export async function startTcpProxy(targetPort: number, targetHost = LOOPBACK_HOST): Promise<TcpProxy> {
  const events = new EventEmitter().setMaxListeners(0);
  const sockets = new Set<Socket>();
  let currentPort = targetPort;
  let isSuspended = false;

  async function* delayWhileSuspended(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      if (isSuspended) await once(events, 'resume');
      yield chunk;
    }
  }

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source.setNoDelay());
    pipeline(source, delayWhileSuspended, destination).catch(() => destination.destroy());
  }

  const listener = createServer((client) => {
    const upstream = connect(currentPort, targetHost);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(listener.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    suspend: () => (isSuspended = true),
    resume() {
      isSuspended = false;
      events.emit('resume');
    },
    redirectTo(port) {
      currentPort = port;
      for (const socket of sockets) socket.destroy();
    },
    stop() {
      listener.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

/**
 * While suspended it drops all packets. Flows from before the suspension never work again, as
 * after a change of network, so only an ICE restart can bring media back.
 */
export async function startUdpProxy(targetPort: number): Promise<NetworkProxy> {
  const listener = createSocket('udp4');
  const upstreamsByClientPort = new Map<number, UdpSocket | null>();
  let isSuspended = false;

  function closeUpstreams(): void {
    for (const [clientPort, upstream] of upstreamsByClientPort) {
      upstream?.close();
      upstreamsByClientPort.set(clientPort, null);
    }
  }

  listener.on('message', (packet, client) => {
    if (isSuspended) return;
    if (!upstreamsByClientPort.has(client.port)) {
      const upstream = createSocket('udp4', (reply) => listener.send(reply, client.port, client.address));
      upstreamsByClientPort.set(client.port, upstream.bind(0, LOOPBACK_HOST));
    }
    upstreamsByClientPort.get(client.port)?.send(packet, targetPort, LOOPBACK_HOST);
  });
  await once(listener.bind(0, LOOPBACK_HOST), 'listening');

  return {
    port: listener.address().port,
    suspend() {
      isSuspended = true;
      closeUpstreams();
    },
    resume: () => (isSuspended = false),
    stop() {
      closeUpstreams();
      listener.close();
    },
  };
}
