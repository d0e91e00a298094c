import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { LruMap } from 'toad-cache';

import type { Clock } from '../adapters/clock';
import type { Emitter } from '../adapters/emitter';
import type { Mailer } from '../adapters/mailer';
import type { PhotoStore } from '../adapters/photo-store';
import type { Config } from '../lib/config';
import type { GameRow } from '../repositories/games';

/** What an entry point hands to `buildServer`. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  photoStore: PhotoStore;
}

/** The first argument of every service function. */
export interface ServiceContext extends ServerDependencies {
  pool: pg.Pool;
  emitter: Emitter;
  /** By id, the games that this process last saved in `acting`. Another process may have changed them since. */
  gameCache: LruMap<GameRow>;
  logger: FastifyBaseLogger;
}
