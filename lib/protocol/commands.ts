import * as z from 'zod';
import {
  CLOCK_MS_RANGE,
  createIntegerSchema,
  PERIOD_RANGE,
  ROUND_COUNT_RANGE,
  STOPPAGE_MINUTES_RANGE,
  VOLUME_RANGE,
} from './limits';
import {
  animationKindSchema,
  directionSchema,
  kickResultSchema,
  scoreSchema,
  timerSequenceSchema,
} from './models';

const noParams = z.object({});
const teamParams = z.object({ teamId: z.string() });
const playlistParams = z.object({ playlistId: z.string() });
const enabledParams = z.object({ enabled: z.boolean() });
const indexSchema = z.int().min(0);

export const logEntrySchema = z.object({
  code: z.string(),
  time: z.string(),
  durationMs: z.int().nullable(),
  build: z.string(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const commandParamsSchemas = {
  'score.inc': teamParams,
  'score.dec': teamParams,
  'score.set': teamParams.extend({ score: scoreSchema }),
  'clock.start': noParams,
  'clock.stop': noParams,
  'clock.set': z.object({ elapsedMs: createIntegerSchema(CLOCK_MS_RANGE) }),
  'clock.setPeriod': z.object({ period: createIntegerSchema(PERIOD_RANGE) }),
  'clock.setDirection': z.object({ direction: directionSchema }),
  'stoppage.set': enabledParams.extend({ minutes: createIntegerSchema(STOPPAGE_MINUTES_RANGE) }),
  'timer.run': z.object({ sequence: timerSequenceSchema }),
  'timer.skip': z.object({ stepIndex: indexSchema }),
  'timer.stop': noParams,
  'shootout.start': z.object({
    firstTeamId: z.string(),
    regularRounds: createIntegerSchema(ROUND_COUNT_RANGE),
  }),
  'shootout.kick': teamParams.extend({ result: kickResultSchema, kickIndex: indexSchema }),
  'shootout.undo': z.object({ kickIndex: indexSchema }),
  'shootout.end': noParams,
  'anim.trigger': teamParams.extend({
    kind: animationKindSchema,
    playerId: z.string().nullable(),
    playerInId: z.string().nullable(),
  }),
  'media.play': playlistParams.extend({ itemIndex: indexSchema.optional() }),
  'media.pause': playlistParams,
  'media.next': playlistParams,
  'media.previous': playlistParams,
  'media.stop': noParams,
  'banner.set': z.object({ bannerId: z.string(), visible: z.boolean() }),
  'music.play': z.object({ playlistId: z.string().optional(), trackId: z.string().optional() }),
  'music.pause': noParams,
  'music.next': noParams,
  'music.previous': noParams,
  'music.volume': z.object({ volume: createIntegerSchema(VOLUME_RANGE) }),
  'music.setShuffle': enabledParams,
  'music.setLoop': enabledParams,
  'blackout.set': enabledParams,
  ping: noParams,
  'diagnostics.send': z.object({ logEntries: z.array(logEntrySchema) }),
};

export type CommandType = keyof typeof commandParamsSchemas;
export type OperatorCommandType = Exclude<CommandType, 'ping' | 'diagnostics.send'>;
export type CommandParams = { [Type in CommandType]: z.infer<(typeof commandParamsSchemas)[Type]> };
export type Command<Type extends CommandType = CommandType> = {
  [Key in Type]: { type: Key; params: CommandParams[Key] };
}[Type];

export function createClockSetCommand(valueMs: number): Command<'clock.set'> {
  return { type: 'clock.set', params: { elapsedMs: Math.round(valueMs) } };
}
