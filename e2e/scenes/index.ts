import { CONNECT_SCENES } from './connectScenes';
import { GAME_SCENES } from './gameScenes';
import { TAB_SCENES } from './tabScenes';

/** Every screen and state, as functions that take the app there. */
export const SCENES = { ...CONNECT_SCENES, ...GAME_SCENES, ...TAB_SCENES };
