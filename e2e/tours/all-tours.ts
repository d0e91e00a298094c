import { tourAdminConsole } from './admin';
import { tourConversations } from './conversations';
import { tourDiscovery } from './discovery';
import { tourFailedMessages, tourFailedRequests } from './failures';
import { tourGame } from './game';
import { tourHello } from './hello';
import { tourRefusals } from './refusals';
import { tourRush } from './rush';
import { tourSettings } from './settings';
import { tourSignUp } from './sign-up';

/** Between them, the tours open every screen of the app but the crash screen, and every page of the admin console. */
export const TOURS_BY_AREA = {
  'sign-up': tourSignUp,
  discovery: tourDiscovery,
  settings: tourSettings,
  conversation: tourConversations,
  Hello: tourHello,
  game: tourGame,
  Rush: tourRush,
  'failed request': tourFailedRequests,
  'failed message': tourFailedMessages,
  refusal: tourRefusals,
  admin: tourAdminConsole,
};
