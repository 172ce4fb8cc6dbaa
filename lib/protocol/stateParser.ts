import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import {
  MAX_BANNER_COUNT,
  MAX_DISPLAY_COUNT,
  MAX_KICK_COUNT,
  MAX_LIBRARY_ENTRY_COUNT,
  MAX_PLAYER_COUNT,
} from './limits';
import * as models from './models';

export type SectionError = 'invalid' | 'overLimit';

interface SectionDefinition<Value> {
  select: (payload: unknown) => unknown;
  schema: z.ZodType<Value>;
  /** Checked before `schema`, so that an oversized section is refused without being validated. */
  isOverLimit?: (section: unknown) => boolean;
}

function getField(value: unknown, key: string | number): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function getLength(value: unknown): number {
  return Array.isArray(value) ? value.length : 0;
}

function selectBySide(payload: unknown, selectFromTeam: (team: unknown) => unknown): unknown {
  const teams = getField(payload, 'teams');
  if (getLength(teams) !== 2) return undefined;
  return { home: selectFromTeam(getField(teams, 0)), away: selectFromTeam(getField(teams, 1)) };
}

function createBySideSchema<Value>(schema: z.ZodType<Value>) {
  return z.object({ home: schema, away: schema });
}

function isLibraryOverLimit(playlists: unknown, entriesKey: string): boolean {
  if (!Array.isArray(playlists)) return false;
  const entryCount = playlists.reduce<number>(
    (total, playlist) => total + getLength(getField(playlist, entriesKey)),
    0,
  );
  return Math.max(entryCount, playlists.length) > MAX_LIBRARY_ENTRY_COUNT;
}

/** Teams, scores and rosters are separate sections, so an invalid roster never blocks the score. */
const SECTIONS = {
  teams: {
    select: (payload) =>
      selectBySide(payload, (team) => ({
        id: getField(team, 'id'),
        name: getField(team, 'name'),
        colour: getField(team, 'colour'),
      })),
    schema: createBySideSchema(models.teamSchema).refine(({ home, away }) => home.id !== away.id),
  },
  scores: {
    select: (payload) => selectBySide(payload, (team) => getField(team, 'score')),
    schema: createBySideSchema(models.scoreSchema),
  },
  rosters: {
    select: (payload) => selectBySide(payload, (team) => getField(team, 'players')),
    schema: createBySideSchema(z.array(models.playerSchema)),
    isOverLimit: (rosters) =>
      models.SIDES.some((side) => getLength(getField(rosters, side)) > MAX_PLAYER_COUNT),
  },
  clock: { select: (payload) => getField(payload, 'clock'), schema: models.clockSchema },
  timer: {
    select: (payload) => getField(payload, 'timer') ?? null,
    schema: models.loadedTimerSchema.nullable(),
  },
  shootout: {
    select: (payload) => getField(payload, 'shootout'),
    schema: models.shootoutSchema,
    isOverLimit: (shootout) => getLength(getField(shootout, 'kicks')) > MAX_KICK_COUNT,
  },
  mediaPlaylists: {
    select: (payload) => getField(getField(payload, 'media'), 'playlists'),
    schema: z.array(models.mediaPlaylistSchema),
    isOverLimit: (playlists) => isLibraryOverLimit(playlists, 'items'),
  },
  banners: {
    select: (payload) => getField(getField(payload, 'media'), 'banners'),
    schema: z.array(models.bannerSchema),
    isOverLimit: (banners) => getLength(banners) > MAX_BANNER_COUNT,
  },
  musicPlaylists: {
    select: (payload) => getField(getField(payload, 'music'), 'playlists'),
    schema: z.array(models.musicPlaylistSchema),
    isOverLimit: (playlists) => isLibraryOverLimit(playlists, 'tracks'),
  },
  playback: {
    select: (payload) => getField(getField(payload, 'music'), 'playback'),
    schema: models.playbackSchema,
  },
  displays: {
    select: (payload) => getField(payload, 'displays'),
    schema: z.array(models.displaySchema),
    isOverLimit: (displays) => getLength(displays) > MAX_DISPLAY_COUNT,
  },
  blackout: { select: (payload) => getField(payload, 'blackout'), schema: z.boolean() },
} satisfies Record<string, SectionDefinition<unknown>>;

export type SectionName = keyof typeof SECTIONS;
export type SectionErrors = Partial<Record<SectionName, SectionError>>;

/** A section is `undefined` when it is invalid or past its limit. */
export type Sections = {
  [Name in SectionName]: z.output<(typeof SECTIONS)[Name]['schema']> | undefined;
};

interface ParsedState {
  sections: Sections;
  errors: SectionErrors;
  serverTimeMs: number | undefined;
}

interface ParsedSection {
  input: unknown;
  value?: unknown;
  error?: SectionError;
}

function parseSection(definition: SectionDefinition<unknown>, input: unknown): ParsedSection {
  if (definition.isOverLimit?.(input)) return { input, error: 'overLimit' };
  const result = definition.schema.safeParse(input);
  return result.success ? { input, value: result.data } : { input, error: 'invalid' };
}

/**
 * Returns a parser for consecutive `state` payloads. A valid section equal to the previous
 * payload's is not validated again and keeps its object identity, so its screens do not render.
 */
export function createStateParser(): (payload: unknown) => ParsedState {
  const previousSections = new Map<string, ParsedSection>();

  return (payload) => {
    const sections: Record<string, unknown> = {};
    const errors: Record<string, SectionError> = {};

    for (const [name, definition] of Object.entries(SECTIONS)) {
      const input = definition.select(payload);
      const previous = previousSections.get(name);
      const isReusable = previous && !previous.error && isEqual(previous.input, input);
      const section = isReusable ? previous : parseSection(definition, input);
      previousSections.set(name, section);
      sections[name] = section.value;
      if (section.error) errors[name] = section.error;
    }

    const serverTime = models.timestampSchema.safeParse(getField(payload, 'serverTime')).data;
    return {
      sections: sections as Sections,
      errors,
      serverTimeMs: serverTime === undefined ? undefined : Date.parse(serverTime),
    };
  };
}
