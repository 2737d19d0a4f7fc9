import type {FakeApi} from './fakes/FakeApi';

/** Serves one account's favorites. Tests edit the returned state. */
export function serveFavorites(api: FakeApi, symbols: string[] = []) {
  const state = {symbols, limit: 200};
  const buildList = (rejectedSymbols: string[] = []) => ({
    items: state.symbols.map(symbol => ({symbol, name: `${symbol} Inc`})),
    rejected: rejectedSymbols.map(symbol => ({
      symbol,
      reason: 'limit_reached',
    })),
  });
  api.on('GET /favorites', () => buildList());
  api.on('PUT /favorites', ({body}) => {
    const mergedSymbols = [
      ...new Set([
        ...state.symbols.filter(symbol => !body.removals.includes(symbol)),
        ...body.additions.map(({symbol}) => symbol),
      ]),
    ];
    state.symbols = mergedSymbols.slice(0, state.limit);
    return buildList(mergedSymbols.slice(state.limit));
  });
  return state;
}
