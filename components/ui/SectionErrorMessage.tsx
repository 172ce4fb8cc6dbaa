import { formatCount } from '../../lib/domain/text';
import {
  MAX_BANNER_COUNT,
  MAX_DISPLAY_COUNT,
  MAX_KICK_COUNT,
  MAX_LIBRARY_ENTRY_COUNT,
  MAX_PLAYER_COUNT,
} from '../../lib/protocol/limits';
import type { SectionName } from '../../lib/protocol/stateParser';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Notice } from './Notice';

const SECTION_TEXT: Record<SectionName, { subject: string; limit?: string }> = {
  teams: { subject: 'the teams' },
  scores: { subject: 'the score' },
  rosters: { subject: 'the players', limit: `${formatCount(MAX_PLAYER_COUNT, 'player')} a team` },
  clock: { subject: 'the clock' },
  timer: { subject: 'the running timer' },
  shootout: { subject: 'the shootout', limit: formatCount(MAX_KICK_COUNT, 'kick') },
  mediaPlaylists: { subject: 'the playlists', limit: formatCount(MAX_LIBRARY_ENTRY_COUNT, 'item') },
  banners: { subject: 'the banners', limit: formatCount(MAX_BANNER_COUNT, 'banner') },
  musicPlaylists: { subject: 'the music', limit: formatCount(MAX_LIBRARY_ENTRY_COUNT, 'track') },
  playback: { subject: 'what is playing' },
  displays: { subject: 'the displays', limit: formatCount(MAX_DISPLAY_COUNT, 'display') },
  blackout: { subject: 'whether blackout is on' },
};

/** Explains why a section of the server's state is not shown. */
export function SectionErrorMessage({ section }: { section: SectionName }) {
  const error = useStoreValue('scoreboard', ({ errors }) => errors[section]);
  const { subject, limit } = SECTION_TEXT[section];
  const message =
    error === 'overLimit'
      ? `Touchline takes up to ${limit}. Remove some in the desktop program.`
      : 'The desktop program sent something Touchline cannot read. Check it on the computer.';
  return <Notice title={`Cannot show ${subject}`} message={message} />;
}
