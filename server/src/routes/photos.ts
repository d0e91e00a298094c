import { MAX_PHOTO_BYTES, photoSchema, photoSizeSchema } from '@charmade/contract/photos';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { sendErrorReply } from './error-handler';
import type { RoutePlugin } from './route-plugin';
import { createPhotoTooLargeError } from '../lib/photo-conversion';
import { PHOTO_URL_PERIOD_MS } from '../lib/photo-urls';
import { readSignedPhoto, uploadPhoto } from '../services/photos';

function sendUploadErrorReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // Fastify would close the connection, and a client that is still sending would see a reset and not the refusal.
  reply.removeHeader('connection');
  sendErrorReply(error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? createPhotoTooLargeError() : error, request, reply);
}

export const photoRoutes: RoutePlugin = async (app, { context }) => {
  // Within this plugin a body is raw bytes, whatever its content type says.
  app.addHook('onRequest', async (request) => {
    request.headers['content-type'] = 'application/octet-stream';
  });
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post<{ Body: Buffer | undefined }>(
    '/me/photos',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      errorHandler: sendUploadErrorReply,
      schema: {
        summary: 'Stores the JPEG or PNG in the request body, for use in a profile or a message.',
        response: { 200: photoSchema },
      },
    },
    (request) => uploadPhoto(context, request.userId, request.body ?? Buffer.alloc(0)),
  );

  app.get(
    '/photos/:size/:token',
    {
      // The token names the viewer, because an image view sends no Authorization header.
      config: { access: 'public' },
      schema: {
        summary: "Returns the JPEG behind a signed URL, while the URL's viewer can still see its owner.",
        params: z.object({ size: photoSizeSchema, token: z.string() }),
        response: { 200: z.unknown().describe('The bytes of the JPEG.') },
      },
    },
    async (request, reply) => {
      const jpeg = await readSignedPhoto(context, request.params.token, request.params.size);
      return reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${PHOTO_URL_PERIOD_MS / 1000}, immutable`)
        .send(jpeg);
    },
  );
};
