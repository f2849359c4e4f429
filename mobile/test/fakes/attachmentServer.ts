import { type createFakeServer, FakeResponse } from './server';

/** Serves one list of attachments for every step. The result maps each id to its bytes. */
export function installAttachmentServer(server: ReturnType<typeof createFakeServer>) {
  const jpegsById = new Map<string, Uint8Array>();
  const toAttachment = (id: string) => ({ id, byteCount: 1, createdAt: '2027-01-01T12:00:00Z' });

  server.handle('GET /steps/:id/attachments', () => [...jpegsById.keys()].map(toAttachment));
  server.handle('POST /steps/:id/attachments', ({ body }) => {
    const parts = Buffer.from(body)
      .toString('latin1')
      .split(/\r\n--boundary-/);
    const [id = '', jpeg = ''] = parts.map((part) => part.split('\r\n\r\n')[1]);
    jpegsById.set(id, new Uint8Array(Buffer.from(jpeg, 'latin1')));
    return new FakeResponse(201, toAttachment(id));
  });
  server.handle('GET /attachments/:id', ({ params }) => jpegsById.get(params.id!)?.slice().buffer);
  server.handle('DELETE /attachments/:id', ({ params }) => {
    jpegsById.delete(params.id!);
    return new FakeResponse(204);
  });
  return jpegsById;
}
