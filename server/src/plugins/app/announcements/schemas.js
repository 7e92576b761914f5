import { ITEM_TYPES } from '#protocol/content';
import { choice, count, fields, id, listOf } from '#server/schemas';

export const routeCursor = count;

export const pushRoute = fields({ lodgeId: id, itemType: choice(ITEM_TYPES), itemId: id });

export const newRoutes = fields({ routes: listOf(pushRoute), routeCursor });
