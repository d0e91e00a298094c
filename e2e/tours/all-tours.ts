import { tourAdminConsole } from './admin';
import { tourChats } from './chats';
import { tourDiscovery } from './discovery';
import { tourGame, tourRush } from './games';
import { tourSettings } from './settings';
import { tourSignUp } from './sign-up';

/** Between them, the tours open every screen of the app and every page of the admin console. */
export const TOURS_BY_AREA = {
  'sign-up': tourSignUp,
  discovery: tourDiscovery,
  settings: tourSettings,
  chat: tourChats,
  game: tourGame,
  Rush: tourRush,
  admin: tourAdminConsole,
};
