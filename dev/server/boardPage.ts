import type { RequestListener } from 'node:http';
import { toDisplaySeconds } from '../../lib/domain/clock';
import { formatTime } from '../../lib/domain/time';
import type { Board } from './board';

const PAGE_HTML = `<!doctype html>
<html lang="en"><meta charset="utf-8"><title>LED board</title>
<style>
  body { margin: 0; height: 100vh; display: grid; place-content: center; gap: 2vh;
    background: #000; color: #fff6e8; font: 700 2.4vw monospace; text-align: center; }
  #score { font-size: 4.5vw; } #clock { font-size: 12vw; color: #ffb648; } #animation { color: #58be7f; }
</style>
<body><script>
  setInterval(async () => {
    const lines = await (await fetch('/board.json')).json();
    document.body.replaceChildren(...Object.entries(lines).map(([id, textContent]) =>
      Object.assign(document.createElement('div'), { id, textContent })));
  }, 200);
</script></body></html>`;

/** Returns the board's lines of text, by element id. */
function describeBoard({ state, mediaPlaylistId, animationQueue }: Board): Record<string, string> {
  if (state.blackout) return {};
  const { clock, timer, shootout, teams, media } = state;
  const [home, away] = teams;
  const playlist = media.playlists.find(({ id }) => id === mediaPlaylistId);
  const stoppage = clock.stoppageEnabled ? ` +${clock.stoppageMin}` : '';
  const describeKicks = (teamId: string) =>
    shootout.kicks
      .filter((kick) => kick.teamId === teamId)
      .map(({ result }) => (result === 'scored' ? '●' : '✕'))
      .join(' ');

  return {
    period: timer?.sequence.steps[timer.stepIndex]?.label ?? `Period ${clock.period}`,
    clock: formatTime(toDisplaySeconds(clock.elapsedMs, clock.direction)) + stoppage,
    score: `${home.name} ${home.score} – ${away.score} ${away.name}`,
    shootout: shootout.active ? `${describeKicks(home.id)} | ${describeKicks(away.id)}` : '',
    animation: animationQueue[0]?.text ?? '',
    media: playlist?.items[playlist.currentIndex]?.title ?? '',
    banners: media.banners
      .filter(({ visible }) => visible)
      .map(({ name }) => name)
      .join(' · '),
  };
}

/** Serves a read-only page that shows what the LED board would. */
export function createBoardPageHandler(board: Board): RequestListener {
  return (request, response) => {
    const isData = request.url === '/board.json';
    response.setHeader('Content-Type', isData ? 'application/json' : 'text/html; charset=utf-8');
    response.end(isData ? JSON.stringify(describeBoard(board)) : PAGE_HTML);
  };
}
