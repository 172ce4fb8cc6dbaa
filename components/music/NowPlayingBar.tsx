import { useShallow } from 'zustand/shallow';
import type { Scoreboard } from '../../lib/domain/scoreboard';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { PlayerCard } from '../media/PlayerCard';
import { IconButton } from '../ui/IconButton';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { VolumeSlider } from './VolumeSlider';

const MODES = {
  shuffle: { label: 'Shuffle', icon: 'shuffle', type: 'music.setShuffle' },
  loop: { label: 'Loop', icon: 'repeat', type: 'music.setLoop' },
} as const;

function ModeSwitch({ mode }: { mode: keyof typeof MODES }) {
  const { submitCommand } = useRuntime();
  const isOn = useStoreValue('scoreboard', ({ playback }) => !!playback?.[mode]);
  const { label, icon, type } = MODES[mode];
  return (
    <IconButton
      icon={icon}
      label={label}
      variant={isOn ? 'tinted' : 'plain'}
      tone={isOn ? 'accent' : 'subdued'}
      isChecked={isOn}
      sendsCommand
      ignoresDoubleTap
      onPress={() => submitCommand({ type, params: { enabled: !isOn } })}
    />
  );
}

/** Leaves out the volume, so that a drag renders the slider alone. */
function selectNowPlaying({ playback, musicPlaylists }: Scoreboard) {
  if (!playback) return null;
  const playlist = musicPlaylists?.find(({ id }) => id === playback.playlistId);
  return {
    hasTrack: playback.trackId !== null,
    isPlaying: playback.playing,
    playlistName: playlist?.name,
    trackTitle: playlist?.tracks.find(({ id }) => id === playback.trackId)?.title,
  };
}

/** While no track is loaded, Play starts the playlist `openPlaylistId`. */
export function NowPlayingBar({ openPlaylistId }: { openPlaylistId: string | undefined }) {
  const nowPlaying = useStoreValue('scoreboard', useShallow(selectNowPlaying));
  if (!nowPlaying) return <SectionErrorMessage section="playback" />;

  const { hasTrack, isPlaying, playlistName, trackTitle } = nowPlaying;
  const commands = {
    play: { type: 'music.play', params: hasTrack ? {} : { playlistId: openPlaylistId } },
    pause: { type: 'music.pause', params: {} },
    previous: { type: 'music.previous', params: {} },
    next: { type: 'music.next', params: {} },
  } as const;

  return (
    <PlayerCard
      title={trackTitle ?? (hasTrack ? 'Unknown track' : 'Nothing playing')}
      subtitle={playlistName ?? 'Choose a track'}
      isPlaying={isPlaying}
      commands={hasTrack || isPlaying || openPlaylistId !== undefined ? commands : null}
      leadingControl={<ModeSwitch mode="shuffle" />}
      trailingControl={<ModeSwitch mode="loop" />}
    >
      <VolumeSlider />
    </PlayerCard>
  );
}
