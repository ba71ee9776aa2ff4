import { build, type Connect, createServer, mergeConfig, type Plugin, preview } from 'vite';
import { OperatorError } from '../backend/src/operator-error';
import type { MailInbox } from './mail-inbox';
import { createPreviewConfig } from './preview-config';

interface PreviewOptions {
  port: number;
  apiUrl: string;
  inbox: MailInbox;
  buildDirectory: string | undefined;
}

function createInboxPlugin(inbox: MailInbox): Plugin {
  const addInboxRoute = ({ middlewares }: { middlewares: Connect.Server }) => {
    middlewares.use('/inbox', (_request, response) => {
      response.setHeader('content-type', 'application/json; charset=utf-8');
      response.end(JSON.stringify(inbox.messages, null, 2));
    });
  };
  return { name: 'inbox', configureServer: addInboxRoute, configurePreviewServer: addInboxRoute };
}

export async function startPreviewServer({ port, apiUrl, inbox, buildDirectory }: PreviewOptions) {
  const address = { host: '127.0.0.1', port, strictPort: true };
  const config = mergeConfig(createPreviewConfig(apiUrl), {
    plugins: [createInboxPlugin(inbox)],
    server: address,
    preview: address,
    build: { outDir: buildDirectory, emptyOutDir: true },
  });

  if (buildDirectory) {
    await build(config);
    return preview(config);
  }
  const server = await createServer(config);
  try {
    return await server.listen();
  } catch (error) {
    if (!String(error).includes('already in use')) throw error;
    throw new OperatorError(`Port ${port} is in use. Set PREVIEW_PORT to a free port.`);
  }
}
