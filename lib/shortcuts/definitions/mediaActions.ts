import * as z from 'zod';
import { createSendPlan, defineAction, type ActionContext } from '../actionDefinition';
import { defineFixedAction } from '../actionParams';
import {
  createReferenceOptions,
  createTargetPlan,
  findTarget,
  referenceSchema,
} from '../references';

function getPlaylistField({ scoreboard }: ActionContext) {
  const options = createReferenceOptions(scoreboard.mediaPlaylists);
  return { key: 'playlist', label: 'Playlist', picker: 'list', options } as const;
}

function defineTransportAction(
  type: 'media.pause' | 'media.next' | 'media.previous',
  title: string,
) {
  return defineAction({
    title,
    schema: z.object({ playlist: referenceSchema }),
    getFields: (_draft, context) => [getPlaylistField(context)],
    getDetail: ({ playlist }) => playlist.name,
    getTag: () => 'Media',
    getPlan: ({ playlist }, { scoreboard }) =>
      createTargetPlan(scoreboard.mediaPlaylists, playlist, ({ id }) =>
        createSendPlan({ type, params: { playlistId: id } }),
      ),
  });
}

export const MEDIA_ACTIONS = {
  'media.play': defineAction({
    title: 'Play media',
    schema: z.object({ playlist: referenceSchema, item: referenceSchema.nullable() }),
    defaults: { item: null },
    getFields: ({ playlist }, context) => [
      { ...getPlaylistField(context), dependentKeys: ['item'] },
      {
        key: 'item',
        label: 'Start at',
        picker: 'list',
        options: [
          { value: null, label: 'Where it left off' },
          ...createReferenceOptions(findTarget(context.scoreboard.mediaPlaylists, playlist)?.items),
        ],
      },
    ],
    getSummary: ({ playlist, item }) => `Play ${(item ?? playlist).name}`,
    getTag: () => 'Media',
    getPlan: ({ playlist, item }, { scoreboard }) =>
      createTargetPlan(scoreboard.mediaPlaylists, playlist, ({ id: playlistId, items }) => {
        if (!item) return createSendPlan({ type: 'media.play', params: { playlistId } });
        return createTargetPlan(items, item, (target) =>
          createSendPlan({
            type: 'media.play',
            params: { playlistId, itemIndex: items.indexOf(target) },
          }),
        );
      }),
  }),
  'media.pause': defineTransportAction('media.pause', 'Pause media'),
  'media.next': defineTransportAction('media.next', 'Next media item'),
  'media.previous': defineTransportAction('media.previous', 'Previous media item'),
  'media.stop': defineFixedAction('Stop media', 'Media', { type: 'media.stop', params: {} }),
};
