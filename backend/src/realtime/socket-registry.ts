import { SOCKET_CLOSE_CODES, type SocketFrame } from '@hoverbook/core/common/realtime';
import { SECOND_MS } from '@hoverbook/core/common/time';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { WebSocket } from 'ws';
import type { Member } from '../http/request-values';
import type { RealtimeNotification } from './notifications';

// Shorter than the 60 s after which common proxies drop an idle connection.
const PING_INTERVAL_MS = 30 * SECOND_MS;

interface Connection {
  socket: WebSocket;
  member: Member;
  isAwaitingPong: boolean;
}

export function sendFrame(socket: WebSocket, frame: SocketFrame): void {
  socket.send(JSON.stringify(frame));
}

/** The authenticated sockets of this process. A member has one for each device. */
@Injectable()
export class SocketRegistry {
  private readonly connections = new Set<Connection>();

  addSocket(socket: WebSocket, member: Member): void {
    // The client may have left while its token was being checked.
    if (socket.readyState !== socket.OPEN) return;
    const connection = { socket, member, isAwaitingPong: false };
    this.connections.add(connection);
    socket.on('pong', () => (connection.isAwaitingPong = false));
    socket.on('close', () => this.connections.delete(connection));
  }

  deliverNotification(notification: RealtimeNotification): void {
    for (const { socket, member } of this.connections) {
      if (!isRecipient(member, notification)) continue;
      if (notification.kind === 'event') sendFrame(socket, notification.event);
      else socket.close(SOCKET_CLOSE_CODES.unauthorized);
    }
  }

  closeAllSockets(code: number): void {
    for (const { socket } of this.connections) socket.close(code);
  }

  /** Also drops each socket that did not answer the previous ping, such as a phone out of signal. */
  @Interval(PING_INTERVAL_MS)
  pingSockets(): void {
    for (const connection of this.connections) {
      if (connection.isAwaitingPong) {
        connection.socket.terminate();
      } else {
        connection.isAwaitingPong = true;
        connection.socket.ping();
      }
    }
  }
}

function isRecipient(member: Member, notification: RealtimeNotification): boolean {
  switch (notification.kind) {
    case 'event':
      return notification.userIds === 'all' || notification.userIds.includes(member.id);
    case 'sessionEnded':
      return notification.tokenHash === member.tokenHash;
    case 'accountDeleted':
      return notification.userId === member.id;
  }
}
