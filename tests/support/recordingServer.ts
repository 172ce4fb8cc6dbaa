import { startFakeServer } from '../../dev/fakeServer';

const BACKGROUND_COMMAND_TYPES = ['ping', 'diagnostics.send'];

/** Starts a fake server that records the commands it receives. */
export async function startRecordingServer(options = {}) {
  const commands = [];
  const diagnostics = [];
  const server = await startFakeServer({
    ...options,
    onCommand(command) {
      if (command.type === 'diagnostics.send') diagnostics.push(...command.params.logEntries);
      if (!BACKGROUND_COMMAND_TYPES.includes(command.type)) commands.push(command);
    },
  });
  const { state } = server.board;

  return {
    ...server,
    state,
    /** Operator commands, in order of arrival. */
    commands,
    diagnostics,
    getCommandTypes: () => commands.map(({ type }) => type),
    getScores: () => state.teams.map(({ score }) => score),
    applyCommand: (type, params = {}) => server.executeCommand({ type, params }),
    setClock: (changes) => server.updateState(({ clock }) => Object.assign(clock, changes)),
    setScores: (...scores) =>
      server.updateState(({ teams }) =>
        teams.forEach((team, index) => (team.score = scores[index])),
      ),

    /** Starts a shootout, home first, and records `kicks`: 1 scored, 0 missed. */
    playShootout(kicks) {
      const teamIds = state.teams.map(({ id }) => id);
      server.executeCommand({
        type: 'shootout.start',
        params: { firstTeamId: teamIds[0], regularRounds: 5 },
      });
      [...kicks].forEach((kick, kickIndex) => {
        const params = {
          teamId: teamIds[kickIndex % 2],
          result: kick === '1' ? 'scored' : 'missed',
          kickIndex,
        };
        server.executeCommand({ type: 'shootout.kick', params });
      });
    },
  };
}
