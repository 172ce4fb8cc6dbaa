import * as z from 'zod';
import { commandParamsSchemas } from '../../protocol/commands';
import { VOLUME_RANGE } from '../../protocol/limits';
import { createSendPlan, defineAction } from '../actionDefinition';
import { defineFixedAction, defineSwitchAction } from '../actionParams';
import {
  createReferenceOptions,
  createTargetPlan,
  findTarget,
  referenceSchema,
} from '../references';

export const MUSIC_ACTIONS = {
  'music.play': defineAction({
    title: 'Play music',
    schema: z.object({ playlist: referenceSchema.nullable(), track: referenceSchema.nullable() }),
    defaults: { playlist: null, track: null },
    getFields: ({ playlist }, { scoreboard: { musicPlaylists } }) => [
      {
        key: 'playlist',
        label: 'Playlist',
        picker: 'list',
        options: [
          { value: null, label: 'Resume what was playing' },
          ...createReferenceOptions(musicPlaylists),
        ],
        dependentKeys: ['track'],
      },
      {
        key: 'track',
        label: 'Track',
        picker: 'list',
        options: [
          { value: null, label: playlist ? 'From the start' : 'The current track' },
          ...createReferenceOptions(findTarget(musicPlaylists, playlist)?.tracks),
        ],
      },
    ],
    getSummary: ({ playlist, track }) =>
      playlist ? `Play ${(track ?? playlist).name}` : 'Resume music',
    getTag: () => 'Music',
    getPlan: ({ playlist, track }, { scoreboard }) => {
      if (!playlist) return createSendPlan({ type: 'music.play', params: {} });
      return createTargetPlan(scoreboard.musicPlaylists, playlist, ({ id: playlistId, tracks }) => {
        if (!track) return createSendPlan({ type: 'music.play', params: { playlistId } });
        return createTargetPlan(tracks, track, ({ id: trackId }) =>
          createSendPlan({ type: 'music.play', params: { playlistId, trackId } }),
        );
      });
    },
  }),
  'music.pause': defineFixedAction('Pause music', 'Pause', { type: 'music.pause', params: {} }),
  'music.next': defineFixedAction('Next track', 'Next', { type: 'music.next', params: {} }),
  'music.previous': defineFixedAction('Previous track', 'Previous', {
    type: 'music.previous',
    params: {},
  }),
  'music.volume': defineAction({
    title: 'Set volume',
    schema: commandParamsSchemas['music.volume'],
    defaults: { volume: 50 },
    getFields: () => [{ key: 'volume', label: 'Volume', picker: 'integer', range: VOLUME_RANGE }],
    getSummary: ({ volume }) => `Volume ${volume}`,
    getTag: () => 'Volume',
    getPlan: (params) => createSendPlan({ type: 'music.volume', params }),
  }),
  'music.setShuffle': defineSwitchAction(
    'Shuffle',
    'music.setShuffle',
    ({ playback }) => playback?.shuffle,
  ),
  'music.setLoop': defineSwitchAction('Loop', 'music.setLoop', ({ playback }) => playback?.loop),
};
