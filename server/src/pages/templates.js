import path from 'node:path';
import { Eta } from 'eta';

export const TEMPLATE_FOLDER = path.join(import.meta.dirname, 'templates');

/** Eta escapes every value. Only other templates' output is ever put in raw. */
export const templates = new Eta({ views: TEMPLATE_FOLDER, cache: true });
