import type { IncomingMessage } from 'node:http';
import { SOCKET_CLOSE_CODES, SOCKET_PATH, SOCKET_PROTOCOL } from '@hoverbook/core/common/realtime';
import { Logger } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import type { WebSocket } from 'ws';
import { SessionService } from '../account/session.service';
import { serializeError } from '../platform/logging';
import { NotificationListener } from './notification-listener';
import { sendFrame, SocketRegistry } from './socket-registry';

// Clients send no messages.
const MAX_PAYLOAD_BYTES = 1024;

function readToken(request: IncomingMessage): string | undefined {
  const [protocol, token] = request.headers['sec-websocket-protocol']?.split(',') ?? [];
  return protocol === SOCKET_PROTOCOL ? token?.trim() : undefined;
}

@WebSocketGateway({ path: SOCKET_PATH, maxPayload: MAX_PAYLOAD_BYTES })
export class RealtimeGateway implements OnGatewayConnection<WebSocket> {
  private readonly logger = new Logger();

  constructor(
    private readonly sessions: SessionService,
    private readonly listener: NotificationListener,
    private readonly sockets: SocketRegistry,
  ) {}

  async handleConnection(socket: WebSocket, request: IncomingMessage): Promise<void> {
    try {
      const token = readToken(request);
      const isAuthenticated = token !== undefined && (await this.registerSocket(socket, token));
      if (isAuthenticated) sendFrame(socket, { event: 'ready' });
      else socket.close(SOCKET_CLOSE_CODES.unauthorized);
    } catch (error) {
      this.logger.error({ event: 'socket_setup_failed', error: serializeError(error) });
      socket.close(SOCKET_CLOSE_CODES.serverError);
    }
  }

  /** Resolves to whether `token` is valid. */
  private async registerSocket(socket: WebSocket, token: string): Promise<boolean> {
    const member = await this.sessions.findMember(token);
    if (!member) return false;
    await this.listener.ensureListening();
    this.sockets.addSocket(socket, member);
    // A logout since the first check was announced before the socket could hear it.
    return (await this.sessions.findMember(token)) !== undefined;
  }
}
