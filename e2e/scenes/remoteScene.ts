/** Returns a scene that starts on Game, late in a match. `options` go to the fake server. */
export function defineRemoteScene(prepare, options) {
  return async ({ device, startServer }) => {
    const server = await startServer(options);
    server.setScores(2, 0);
    server.setClock({
      elapsedMs: 5_378_000,
      period: 2,
      running: true,
      stoppageEnabled: true,
      stoppageMin: 3,
    });
    await device.pairWithServer(server);
    await prepare({ device, server, startServer });
  };
}

/** The longest names, highest numbers and least distinct kits that the app must show. */
export function applyExtremeState(server, kitColors = ['#FFFFFF', '#000000']) {
  const names = ['Borussia Mönchengladbach Veterans XI 1900', 'نادي الاتحاد الرياضي السكندري'];
  server.updateState(({ teams, clock }) => {
    teams.forEach((team, index) => {
      Object.assign(team, {
        name: names[index],
        colour: kitColors[index],
        score: [999, 108][index],
      });
      team.players[0].name = 'Wolfeschlegelsteinhausen-Bergerdorff';
    });
    Object.assign(clock, { running: false, elapsedMs: 11_999_000, stoppageMin: 30, period: 9 });
  });
}
