import * as content from './contentRoutes';
import * as events from './eventsRoutes';
import * as more from './moreRoutes';

const AREAS = [events, content, more];

export const tabs = AREAS.flatMap((area) => area.tabs);

export const screens = AREAS.flatMap((area) => area.screens);
